import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import {permissionGrantsAtom} from '@/atoms/permissions';
import Card from '@/components/Card';
import {hasRequiredPermissions} from '@/domain/permissions';

import PermissionHint from '../components/PermissionHint';

const HINTS = [
  {
    permission: 'notifications',
    label: 'Allow notifications',
    description: 'Control the map from any app',
  },
  {
    permission: 'batteryExclusion',
    label: 'Lift battery limits',
    description: 'Stops Android closing it mid-trip',
  },
  {
    permission: 'backgroundLocation',
    label: 'Allow location all the time',
    description: 'Finds you again after a restart',
  },
] as const;

/** The missing optional permissions, once the required ones are granted. */
export default function HintsSection(): ReactElement | null {
  const grants = useAtomValue(permissionGrantsAtom);
  const hints = HINTS.filter(({permission}) => !grants[permission]);
  if (hints.length === 0 || !hasRequiredPermissions(grants)) {
    return null;
  }
  return (
    <Section>
      {hints.map(hint => (
        <PermissionHint key={hint.permission} {...hint} />
      ))}
    </Section>
  );
}

const Section = styled(Card)`
  margin-top: 12px;
`;
