import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import Mail from 'lucide-react-native/icons/mail';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import {isPremiumAtom} from '@/atoms/entitlement';
import {settingsSummaryAtom} from '@/atoms/settings';
import ActionRow from '@/components/ActionRow';
import IconTile from '@/components/IconTile';

export default function LinksSection(): ReactElement {
  const navigation = useNavigation();
  const isPremium = useAtomValue(isPremiumAtom);
  const settingsSummary = useAtomValue(settingsSummaryAtom);
  return (
    <Section>
      <ActionRow
        label="Settings"
        description={settingsSummary}
        leading={
          <IconTile
            icon={SlidersHorizontal}
            color="brand"
            background="brandContainer"
          />
        }
        onPress={() => navigation.navigate('Settings')}
      />
      <ActionRow
        label="Premium"
        description={
          isPremium ? 'Active on this device' : 'Pay once, unlock every option'
        }
        leading={
          <IconTile
            icon={Sparkles}
            color="warning"
            background="warningContainer"
          />
        }
        onPress={() => navigation.navigate('Premium')}
      />
      <ActionRow
        label="Contact"
        description="Questions, ideas or a problem"
        leading={
          <IconTile icon={Mail} color="success" background="successContainer" />
        }
        onPress={() => navigation.navigate('Contact')}
      />
    </Section>
  );
}

const Section = styled.View`
  gap: 6px;
  margin-top: auto;
`;
