import type {ReactElement} from 'react';

import SectionShell from '../components/SectionShell';
import SegmentedSetting from '../components/SegmentedSetting';

export default function NotificationSection(): ReactElement {
  return (
    <SectionShell title="Notification">
      <SegmentedSetting
        name="notifPriority"
        label="Priority"
        description="How high it sits in the list. It is always silent"
        optionLabels={{
          min: 'Min',
          low: 'Low',
          default: 'Default',
          high: 'High',
        }}
      />
    </SectionShell>
  );
}
