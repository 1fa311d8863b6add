import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import {entitlementAtom} from '@/atoms/entitlement';
import AlertBanner from '@/components/AlertBanner';

export default function StatusAlertSection({
  isPremium,
}: {
  isPremium: boolean;
}): ReactElement | null {
  const {status} = useAtomValue(entitlementAtom);
  if (status === 'invalid') {
    return (
      <Section>
        <AlertBanner
          title="Your key is no longer valid"
          description="Premium options are back to their defaults. Contact us if this is a mistake."
        />
      </Section>
    );
  }
  if (status === 'unverified' && isPremium) {
    return (
      <Section>
        <AlertBanner
          severity="warning"
          title="Couldn’t check your key"
          description="Everything stays unlocked. Porthole tries again the next time it starts."
        />
      </Section>
    );
  }
  return null;
}

const Section = styled.View`
  margin-bottom: 12px;
`;
