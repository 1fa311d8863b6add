import type {ReactElement} from 'react';

import SwitchRow from '@/components/SwitchRow';
import {convertFromMps, convertToMps, SPEED_UNITS} from '@/domain/units';
import {useSetting} from '@/hooks/useSetting';
import {useUpdateSettings} from '@/hooks/useUpdateSettings';
import type {Range, SpeedUnit} from '@/models/Settings';

import SliderRow from './SliderRow';

/** Each `max` is about 250 km/h. */
const THRESHOLD_RANGES: Record<SpeedUnit, Range & {initial: number}> = {
  kmh: {min: 2, max: 250, initial: 100},
  mph: {min: 1, max: 155, initial: 60},
  kn: {min: 1, max: 135, initial: 10},
};

export default function SpeedAlertSetting(): ReactElement {
  const unit = useSetting('speedUnit');
  const thresholdMps = useSetting('speedAlertThresholdMps');
  const updateSettings = useUpdateSettings();
  const range = THRESHOLD_RANGES[unit];
  const threshold =
    thresholdMps === null
      ? null
      : Math.round(convertFromMps(thresholdMps, unit));

  function setThreshold(speed: number | null): void {
    updateSettings({
      speedAlertThresholdMps: speed === null ? null : convertToMps(speed, unit),
    });
  }

  return (
    <>
      <SwitchRow
        label="Speed alert"
        description="Turns red and vibrates when too fast"
        isOn={threshold !== null}
        onChange={isOn => setThreshold(isOn ? range.initial : null)}
      />
      {threshold !== null && (
        <SliderRow
          label="Alert above"
          value={threshold}
          valueText={`${threshold} ${SPEED_UNITS[unit].symbol}`}
          range={range}
          onChange={setThreshold}
        />
      )}
    </>
  );
}
