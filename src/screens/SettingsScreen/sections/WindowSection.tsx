import {useAtomValue, useSetAtom} from 'jotai';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {ReactElement} from 'react';

import {isPremiumAtom} from '@/atoms/entitlement';
import {resetWindowFrameAtom} from '@/atoms/windowFrame';
import ActionRow from '@/components/ActionRow';
import Icon from '@/components/Icon';
import {MIN_FREE_OPACITY} from '@/domain/premium/premiumLocks';
import {CORNER_RADIUS_RANGE, OPACITY_RANGE} from '@/models/Settings';

import SectionShell from '../components/SectionShell';
import SegmentedSetting from '../components/SegmentedSetting';
import SliderSetting from '../components/SliderSetting';
import SwitchSetting from '../components/SwitchSetting';

export default function WindowSection(): ReactElement {
  const isPremium = useAtomValue(isPremiumAtom);
  const resetWindowFrame = useSetAtom(resetWindowFrameAtom);
  return (
    <SectionShell title="Window">
      <SliderSetting
        name="opacity"
        label="Opacity"
        description={
          isPremium ? undefined : `Below ${MIN_FREE_OPACITY}% with Premium`
        }
        range={OPACITY_RANGE}
        unit="%"
      />
      <SliderSetting
        name="cornerRadius"
        label="Corner radius"
        range={CORNER_RADIUS_RANGE}
      />
      <SegmentedSetting
        name="theme"
        label="Theme"
        optionLabels={{auto: 'Auto', light: 'Light', dark: 'Dark'}}
      />
      <SwitchSetting
        name="infoOnly"
        label="Info only"
        description="Readouts without the map"
      />
      <SwitchSetting
        name="keepScreenOn"
        label="Keep screen on"
        description="While the map is shown and not paused"
      />
      <ActionRow
        label="Reset size and position"
        description="Back to the top right corner"
        trailing={<Icon icon={RotateCcw} color="textSecondary" />}
        onPress={resetWindowFrame}
      />
    </SectionShell>
  );
}
