import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import styled, {useTheme} from 'styled-components/native';

import {
  ACTIVE_PALETTES,
  INACTIVE_PALETTES,
} from '@/assets/illustrationPalettes';
import MapIllustration from '@/assets/MapIllustration';
import PositionMarker from '@/assets/PositionMarker';
import {overlayModeAtom} from '@/atoms/overlay';
import AppText from '@/components/AppText';
import type {ColorName} from '@/constant/color';
import {clampNumber} from '@/domain/math';
import type {OverlayMode} from '@/models/OverlayMode';
import {OVERLAY_MODE_LABELS} from '@/models/OverlayMode';

const MODE_COLORS: Record<OverlayMode, ColorName> = {
  running: 'success',
  paused: 'warning',
  iconified: 'brand',
  hidden: 'textSecondary',
  stopped: 'textSecondary',
};

const MIN_HEIGHT = 68;
/** Ends below the default window, so that the window covers no control. */
const MAX_HEIGHT = 228;
/** For the controls and the top of the first link, which shows that the screen scrolls. */
const RESERVED_HEIGHT = 340;

export default function StatusSection(): ReactElement {
  const mode = useAtomValue(overlayModeAtom);
  const {colorScheme} = useTheme();
  const {top, bottom} = useSafeAreaInsets();
  const availableHeight =
    useSafeAreaFrame().height - top - bottom - RESERVED_HEIGHT;
  const height = clampNumber(availableHeight, MIN_HEIGHT, MAX_HEIGHT);
  const isActive = mode === 'running' || mode === 'iconified';
  const palettes = isActive ? ACTIVE_PALETTES : INACTIVE_PALETTES;
  return (
    <Illustration $height={height}>
      <MapIllustration palette={palettes[colorScheme]} />
      {isActive && <TrackLine />}
      <MarkerLayer>
        <PositionMarker size={Math.min(80, height - 8)} isActive={isActive} />
      </MarkerLayer>
      <ModeBadge>
        <ModeDot $color={MODE_COLORS[mode]} />
        <AppText
          testID="overlay-mode"
          variant="caption"
          weight="semibold"
          color={MODE_COLORS[mode]}
          accessibilityLiveRegion="polite">
          {OVERLAY_MODE_LABELS[mode]}
        </AppText>
      </ModeBadge>
    </Illustration>
  );
}

const Illustration = styled.View<{$height: number}>`
  height: ${({$height}) => $height}px;
  overflow: hidden;
  border-radius: 24px;
`;

const TrackLine = styled.View`
  position: absolute;
  top: 50%;
  bottom: 0;
  left: 50%;
  width: 6px;
  margin-left: -3px;
  opacity: 0.45;
  background-color: ${({theme}) => theme.colors.brand};
`;

const MarkerLayer = styled.View`
  position: absolute;
  inset: 0;
  align-items: center;
  justify-content: center;
`;

const ModeBadge = styled.View`
  align-self: flex-start;
  flex-direction: row;
  align-items: center;
  gap: 6px;
  margin: 14px;
  padding: 6px 12px;
  border-radius: 24px;
  background-color: ${({theme}) => theme.colors.background};
`;

const ModeDot = styled.View<{$color: ColorName}>`
  width: 8px;
  height: 8px;
  border-radius: 4px;
  background-color: ${({theme, $color}) => theme.colors[$color]};
`;
