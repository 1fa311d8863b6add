import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import styled, {useTheme} from 'styled-components/native';

import {getLayerPalette} from '@/assets/illustrationPalettes';
import MapIllustration from '@/assets/MapIllustration';
import PositionMarker from '@/assets/PositionMarker';
import {settingsAtom} from '@/atoms/settings';
import {getReadoutLayout} from '@/domain/readouts/readoutLayout';
import type {Measurements} from '@/domain/readouts/readouts';
import {createReadouts} from '@/domain/readouts/readouts';
import {DEFAULT_WINDOW_STATE} from '@/models/WindowState';
import ResizeHandle from '@/overlay/components/ResizeHandle';
import RotatedView from '@/overlay/components/RotatedView';
import WindowShell from '@/overlay/components/WindowShell';
import ReadoutPanel from '@/overlay/readouts/ReadoutPanel';

const SCALE = 0.72;
const SAMPLE_COURSE_DEG = 42;
const SAMPLE_MEASUREMENTS: Measurements = {
  speedMps: 20,
  direction: {degrees: SAMPLE_COURSE_DEG, source: 'course', isUncertain: false},
  altitudeM: 347,
  position: {lat: 51.15323, lon: 71.43024},
};

/** The default window, scaled down, with sample values and an illustration for a map. */
export default function SampleWindow(): ReactElement {
  const settings = useAtomValue(settingsAtom);
  const {colorScheme} = useTheme();
  const layout = getReadoutLayout(DEFAULT_WINDOW_STATE, settings);
  const readouts = createReadouts(
    SAMPLE_MEASUREMENTS,
    settings,
    layout.selection,
    false,
  );
  return (
    <Bounds aria-hidden>
      <ScaledWindow
        needsOffscreenAlphaCompositing
        $opacity={settings.opacity / 100}>
        <WindowShell>
          {!settings.infoOnly && (
            <MapArea>
              <MapIllustration
                palette={getLayerPalette(settings.baseLayer, colorScheme)}
                hasTraffic={settings.traffic}
              />
              <RotatedView degrees={settings.northUp ? SAMPLE_COURSE_DEG : 0}>
                <PositionMarker size={42} isActive />
              </RotatedView>
            </MapArea>
          )}
          <ReadoutPanel readouts={readouts} layout={layout} handleSide="left" />
          <ResizeHandle side="left" />
        </WindowShell>
      </ScaledWindow>
    </Bounds>
  );
}

const Bounds = styled.View`
  width: ${DEFAULT_WINDOW_STATE.width * SCALE}px;
  height: ${DEFAULT_WINDOW_STATE.height * SCALE}px;
  align-items: center;
  justify-content: center;
`;

const ScaledWindow = styled.View<{$opacity: number}>`
  width: ${DEFAULT_WINDOW_STATE.width}px;
  height: ${DEFAULT_WINDOW_STATE.height}px;
  opacity: ${({$opacity}) => $opacity};
  transform: scale(${SCALE});
`;

const MapArea = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
`;
