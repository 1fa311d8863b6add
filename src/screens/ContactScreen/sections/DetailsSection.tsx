import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import AppText from '@/components/AppText';
import Card from '@/components/Card';
import SwitchRow from '@/components/SwitchRow';

export default function DetailsSection({
  appDetails,
  isAttached,
  onChange,
}: {
  appDetails: string;
  isAttached: boolean;
  onChange(isAttached: boolean): void;
}): ReactElement {
  return (
    <Card>
      <SwitchRow
        label="Attach app details"
        description="Never your location or license key"
        isOn={isAttached}
        onChange={onChange}
      />
      {isAttached && (
        <Details>
          <AppText testID="app-details" variant="caption" color="textSecondary">
            {appDetails}
          </AppText>
        </Details>
      )}
    </Card>
  );
}

const Details = styled.View`
  padding: 10px 0 8px;
  border-top-width: 1px;
  border-top-color: ${({theme}) => theme.colors.border};
`;
