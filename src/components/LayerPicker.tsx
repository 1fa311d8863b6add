import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import styled, {useTheme} from 'styled-components/native';

import {getLayerPalette} from '@/assets/illustrationPalettes';
import MapIllustration from '@/assets/MapIllustration';
import {useIsLocked} from '@/hooks/useIsLocked';
import {useSetting} from '@/hooks/useSetting';
import type {BaseLayer} from '@/models/Settings';
import {BASE_LAYER_LABELS} from '@/models/Settings';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const BASE_LAYERS: BaseLayer[] = ['normal', 'terrain', 'satellite'];

export default function LayerPicker({
  onSelect,
  isCompact = false,
}: {
  onSelect(baseLayer: BaseLayer): void;
  isCompact?: boolean;
}): ReactElement {
  const selectedLayer = useSetting('baseLayer');
  const isLocked = useIsLocked();
  const {colorScheme} = useTheme();
  return (
    <Options role="radiogroup" aria-label="Map layer">
      {BASE_LAYERS.map(baseLayer => {
        const label = BASE_LAYER_LABELS[baseLayer];
        const isSelected = baseLayer === selectedLayer;
        return (
          <Option
            key={baseLayer}
            role="radio"
            aria-label={isLocked({baseLayer}) ? `${label}, Premium` : label}
            aria-checked={isSelected}
            onPress={() => onSelect(baseLayer)}>
            <SelectionRing $isSelected={isSelected}>
              <Thumbnail $height={isCompact ? 44 : 68}>
                <MapIllustration
                  palette={getLayerPalette(baseLayer, colorScheme)}
                  isCropped
                />
                {isLocked({baseLayer}) && (
                  <LockBadge>
                    <Icon icon={Lock} color="warning" size={12} />
                  </LockBadge>
                )}
              </Thumbnail>
            </SelectionRing>
            <Label
              variant={isCompact ? 'footnote' : 'smallLabel'}
              color={isSelected ? 'brand' : 'textSecondary'}
              weight={isSelected ? 'semibold' : 'medium'}
              maxFontSizeMultiplier={isCompact ? 1.25 : 1.6}>
              {label}
            </Label>
          </Option>
        );
      })}
    </Options>
  );
}

const Options = styled.View`
  flex-direction: row;
  gap: 2px;
  margin: 0 -4px;
`;

const Option = styled(Touchable)`
  flex: 1;
  gap: 2px;
`;

const SelectionRing = styled.View<{$isSelected: boolean}>`
  padding: 2px;
  border: 2px solid
    ${({theme, $isSelected}) => ($isSelected ? theme.colors.brand : 'transparent')};
  border-radius: 16px;
`;

const Thumbnail = styled.View<{$height: number}>`
  height: ${({$height}) => $height}px;
  border-radius: 12px;
  overflow: hidden;
`;

const LockBadge = styled.View`
  position: absolute;
  top: 4px;
  right: 4px;
  padding: 5px;
  border-radius: 11px;
  background-color: ${({theme}) => theme.colors.warningContainer};
`;

const Label = styled(AppText)`
  text-align: center;
`;
