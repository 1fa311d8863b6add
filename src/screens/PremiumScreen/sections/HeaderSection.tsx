import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import VerticalStack from '@/components/VerticalStack';

export default function HeaderSection({
  isPremium,
}: {
  isPremium: boolean;
}): ReactElement {
  return (
    <Section>
      <Ring />
      <Icon
        icon={isPremium ? BadgeCheck : Sparkles}
        color="premiumCardAccent"
        size={30}
      />
      <VerticalStack $gap={1}>
        <AppText
          variant="heading"
          color="white"
          role="heading"
          accessibilityLiveRegion="polite">
          {isPremium ? 'Premium is active' : 'Pay once. Keep it for good.'}
        </AppText>
        <AppText color="premiumCardText">
          {isPremium
            ? 'Thank you for supporting Porthole.'
            : 'One key for all your devices.'}
        </AppText>
      </VerticalStack>
    </Section>
  );
}

const Section = styled.View`
  gap: 14px;
  margin: 4px 0 12px;
  padding: 20px;
  overflow: hidden;
  border-radius: 24px;
  background-color: ${({theme}) => theme.colors.premiumCard};
`;

const Ring = styled.View`
  position: absolute;
  top: -44px;
  right: -44px;
  width: 170px;
  height: 170px;
  border: 22px solid ${({theme}) => theme.colors.premiumCardRing};
  border-radius: 85px;
`;
