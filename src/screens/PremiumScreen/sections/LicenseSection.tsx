import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import {entitlementAtom} from '@/atoms/entitlement';
import AppText from '@/components/AppText';
import Card from '@/components/Card';

export default function LicenseSection(): ReactElement {
  const {status, licenseKey, lastValidatedAt} = useAtomValue(entitlementAtom);
  const isActive = status === 'active';
  const details = [
    {
      label: 'Status',
      value: isActive ? 'Active' : 'Unverified',
      color: isActive ? 'success' : 'warning',
    },
    {
      label: 'License key',
      value: `•••• ${licenseKey?.slice(-4)}`,
      color: 'text',
    },
    {
      label: 'Last checked',
      value:
        lastValidatedAt === null ? 'Not yet' : formatTimestamp(lastValidatedAt),
      color: 'text',
    },
  ] as const;
  return (
    <Card>
      {details.map(({label, value, color}) => (
        <Row key={label} accessible>
          <AppText color="textSecondary">{label}</AppText>
          <AppText variant="smallTitle" color={color}>
            {value}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

function formatTimestamp(timestamp: number): string {
  const date = new Date(timestamp);
  return date.toDateString() === new Date().toDateString()
    ? `Today, ${date.toLocaleTimeString(undefined, {hour: 'numeric', minute: '2-digit'})}`
    : date.toLocaleDateString(undefined, {
        day: 'numeric',
        month: 'short',
        year: 'numeric',
      });
}

const Row = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 12px;
  padding: 10px 0;
`;
