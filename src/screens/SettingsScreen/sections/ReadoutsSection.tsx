import type {ReactElement} from 'react';

import SectionShell from '../components/SectionShell';
import SpeedAlertSetting from '../components/SpeedAlertSetting';
import SwitchSetting from '../components/SwitchSetting';

export default function ReadoutsSection(): ReactElement {
  return (
    <SectionShell title="Readouts">
      <SwitchSetting name="showSpeed" label="Speed" />
      <SwitchSetting name="showDirection" label="Direction" />
      <SwitchSetting name="showAltitude" label="Altitude" />
      <SwitchSetting name="showCoords" label="Coordinates" />
      <SwitchSetting
        name="showSpeedDecimal"
        label="Speed in tenths"
        description="Under 10, shows 4.9 instead of 5"
      />
      <SpeedAlertSetting />
    </SectionShell>
  );
}
