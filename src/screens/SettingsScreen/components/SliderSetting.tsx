import {useSetAtom} from 'jotai';
import type {ReactElement} from 'react';
import {useState} from 'react';

import {updateSettingsAtom} from '@/atoms/settings';
import {useIsLocked} from '@/hooks/useIsLocked';
import {useSetting} from '@/hooks/useSetting';
import {useUpdateSettings} from '@/hooks/useUpdateSettings';
import type {Range, SettingName} from '@/models/Settings';

import SliderRow from './SliderRow';

export default function SliderSetting({
  name,
  unit = '',
  ...rowProps
}: {
  name: SettingName<number>;
  label: string;
  description?: string;
  range: Range;
  unit?: string;
}): ReactElement {
  const value = useSetting(name);
  const isLocked = useIsLocked();
  const updateUnlessLocked = useSetAtom(updateSettingsAtom);
  const updateOrOpenPremium = useUpdateSettings();
  // The slider keeps its own position; a remount returns it to `value`.
  const [rejectionCount, setRejectionCount] = useState(0);

  function handleChange(nextValue: number): void {
    updateOrOpenPremium({[name]: nextValue});
    if (isLocked({[name]: nextValue})) {
      setRejectionCount(rejectionCount + 1);
    }
  }

  return (
    <SliderRow
      key={rejectionCount}
      {...rowProps}
      value={value}
      valueText={`${value}${unit}`}
      hasLockedValues={isLocked({[name]: rowProps.range.min})}
      onSlide={nextValue => updateUnlessLocked({[name]: nextValue})}
      onChange={handleChange}
    />
  );
}
