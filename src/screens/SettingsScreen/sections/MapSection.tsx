import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import {hasCompassAtom} from '@/atoms/device';
import LayerPicker from '@/components/LayerPicker';
import {useSetting} from '@/hooks/useSetting';
import {useUpdateSettings} from '@/hooks/useUpdateSettings';
import type {Settings} from '@/models/Settings';
import {ZOOM_RANGE} from '@/models/Settings';

import SectionShell from '../components/SectionShell';
import SegmentedSetting from '../components/SegmentedSetting';
import SliderSetting from '../components/SliderSetting';
import SwitchSetting from '../components/SwitchSetting';
import ZoomRangeSetting from '../components/ZoomRangeSetting';

const DIRECTION_DESCRIPTIONS: Record<Settings['directionMode'], string> = {
  compass: 'Shows the way your phone points',
  movement: 'Shows the way you are moving',
  auto: 'Movement on the go, compass when you stand',
};

export default function MapSection(): ReactElement {
  const updateSettings = useUpdateSettings();
  const hasCompass = useAtomValue(hasCompassAtom);
  const directionMode = useSetting('directionMode');
  const isAutoZoom = useSetting('autoZoom');
  return (
    <SectionShell title="Map">
      <Layers>
        <LayerPicker onSelect={baseLayer => updateSettings({baseLayer})} />
      </Layers>
      <SwitchSetting name="traffic" label="Traffic" />
      <SegmentedSetting
        name="directionMode"
        label="Direction"
        description={
          hasCompass
            ? DIRECTION_DESCRIPTIONS[directionMode]
            : 'This phone has no compass'
        }
        optionLabels={{compass: 'Compass', movement: 'Movement', auto: 'Auto'}}
        disabledValue={hasCompass ? undefined : 'compass'}
      />
      <SwitchSetting
        name="northUp"
        label="North up"
        description="The arrow turns instead of the map"
      />
      <SwitchSetting
        name="autoZoom"
        label="Auto-zoom"
        description="Zooms out as you speed up"
      />
      {isAutoZoom ? (
        <>
          <SwitchSetting
            name="zoomHysteresis"
            label="Steady zoom"
            description="Waits longer before zooming back in"
          />
          <ZoomRangeSetting />
        </>
      ) : (
        <SliderSetting name="manualZoom" label="Zoom" range={ZOOM_RANGE} />
      )}
    </SectionShell>
  );
}

const Layers = styled.View`
  padding: 8px 0 4px;
`;
