import type {ReactElement} from 'react';

import SwitchRow from '@/components/SwitchRow';
import {useIsLocked} from '@/hooks/useIsLocked';
import {useSetting} from '@/hooks/useSetting';
import {useUpdateSettings} from '@/hooks/useUpdateSettings';
import type {SettingName} from '@/models/Settings';

import LockedRow from './LockedRow';

export default function SwitchSetting({
  name,
  ...content
}: {
  name: SettingName<boolean>;
  label: string;
  description?: string;
}): ReactElement {
  const isOn = useSetting(name);
  const updateSettings = useUpdateSettings();
  const isLocked = useIsLocked();
  return isLocked({[name]: true}) ? (
    <LockedRow {...content} />
  ) : (
    <SwitchRow
      {...content}
      isOn={isOn}
      onChange={value => updateSettings({[name]: value})}
    />
  );
}
