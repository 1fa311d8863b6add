import type {ReactElement} from 'react';

import SectionShell from '../components/SectionShell';
import SegmentedSetting from '../components/SegmentedSetting';

export default function UnitsSection(): ReactElement {
  return (
    <SectionShell title="Units" hasDivider={false}>
      <SegmentedSetting
        name="speedUnit"
        label="Speed"
        optionLabels={{kmh: 'km/h', mph: 'mph', kn: 'knots'}}
      />
      <SegmentedSetting
        name="altitudeUnit"
        label="Altitude"
        optionLabels={{m: 'metres', ft: 'feet'}}
      />
      <SegmentedSetting
        name="coordinateFormat"
        label="Coordinates"
        optionLabels={{dd: 'decimal', ddm: 'minutes'}}
      />
    </SectionShell>
  );
}
