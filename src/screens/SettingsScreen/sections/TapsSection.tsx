import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';

import {isPremiumAtom} from '@/atoms/entitlement';
import {useSetting} from '@/hooks/useSetting';

import LockedRow from '../components/LockedRow';
import SectionShell from '../components/SectionShell';
import SegmentedSetting from '../components/SegmentedSetting';
import SwitchSetting from '../components/SwitchSetting';

const SINGLE_TAP_LABELS = {pause: 'Pause', iconify: 'Iconify'};
const DOUBLE_TAP_LABELS = {...SINGLE_TAP_LABELS, none: 'None'};

export default function TapsSection(): ReactElement {
  const isPremium = useAtomValue(isPremiumAtom);
  const doubleTap = useSetting('doubleTap');
  return (
    <SectionShell title="Taps">
      <SegmentedSetting
        name="singleTap"
        label="Single tap"
        optionLabels={SINGLE_TAP_LABELS}
      />
      {isPremium ? (
        <SegmentedSetting
          name="doubleTap"
          label="Double tap"
          optionLabels={DOUBLE_TAP_LABELS}
        />
      ) : (
        <LockedRow
          label="Double tap"
          description={DOUBLE_TAP_LABELS[doubleTap]}
        />
      )}
      <SwitchSetting
        name="touchLock"
        label="Touch lock"
        description="Ignores rain and gloves; hold to unlock"
      />
    </SectionShell>
  );
}
