import type {LucideIcon} from 'lucide-react-native';
import Blend from 'lucide-react-native/icons/blend';
import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import Pointer from 'lucide-react-native/icons/pointer';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import {useRuntime} from '@/hooks/useRuntime';
import type {MapSourceId} from '@/models/Configuration';
import {OPACITY_RANGE} from '@/models/Settings';

interface PremiumFeature {
  icon: LucideIcon;
  label: string;
  sourceIds?: MapSourceId[];
}

const PREMIUM_FEATURES: PremiumFeature[] = [
  {
    icon: Layers,
    label: 'Satellite and terrain maps',
    sourceIds: ['satellite', 'terrain'],
  },
  {icon: TrafficCone, label: 'Traffic layer', sourceIds: ['traffic']},
  {icon: ZoomIn, label: 'Your own zoom range'},
  {icon: Blend, label: `Opacity down to ${OPACITY_RANGE.min}%`},
  {icon: Pointer, label: 'Your own double-tap action'},
  {icon: SunMoon, label: 'Light and dark themes'},
];

export default function FeaturesSection({
  isPremium,
}: {
  isPremium: boolean;
}): ReactElement {
  const {sourceUrls} = useRuntime().services.configuration.map;
  return (
    <Section>
      {PREMIUM_FEATURES.map(({icon, label, sourceIds = []}) => {
        const missingIds = sourceIds.filter(
          sourceId => sourceUrls[sourceId] === null,
        );
        const isAvailable = missingIds.length === 0;
        const isPartlyAvailable = missingIds.length < sourceIds.length;
        return (
          <Row key={label}>
            <Icon icon={icon} color={isAvailable ? 'brand' : 'textDisabled'} />
            <Texts>
              <AppText variant="label">{label}</AppText>
              {!isAvailable && (
                <AppText variant="caption" color="textSecondary">
                  {isPartlyAvailable
                    ? `Not available yet: ${missingIds.join(', ')}`
                    : 'Not available yet'}
                </AppText>
              )}
            </Texts>
            {isPremium && isAvailable && (
              <Icon icon={Check} color="success" size={18} />
            )}
          </Row>
        );
      })}
    </Section>
  );
}

const Section = styled.View`
  margin-bottom: 12px;
`;

const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 8px 0;
`;

const Texts = styled.View`
  flex: 1;
`;
