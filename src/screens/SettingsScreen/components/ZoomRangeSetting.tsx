import {useAtomValue} from 'jotai';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type {ReactElement} from 'react';
import {useState} from 'react';
import {View} from 'react-native';

import {isPremiumAtom} from '@/atoms/entitlement';
import ActionRow from '@/components/ActionRow';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import {useSetting} from '@/hooks/useSetting';
import BottomSheet from '@/modals/BottomSheet';
import {ZOOM_RANGE} from '@/models/Settings';

import LockedRow from './LockedRow';
import SliderSetting from './SliderSetting';

const LABEL = 'Zoom range';

export default function ZoomRangeSetting(): ReactElement {
  const isPremium = useAtomValue(isPremiumAtom);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const description = `From ${useSetting('zoomMin')} to ${useSetting('zoomMax')}`;

  function closeSheet(): void {
    setIsSheetVisible(false);
  }

  if (!isPremium) {
    return <LockedRow label={LABEL} description={description} />;
  }
  return (
    <>
      <ActionRow
        label={LABEL}
        description={description}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={closeSheet}
        icon={ZoomIn}
        title={LABEL}
        buttons={<Button label="Done" onPress={closeSheet} />}>
        <View>
          <SliderSetting
            name="zoomMin"
            label="Widest view"
            range={ZOOM_RANGE}
          />
          <SliderSetting
            name="zoomMax"
            label="Closest view"
            range={ZOOM_RANGE}
          />
        </View>
        <AppText color="textSecondary">
          Auto-zoom goes from 17 at walking pace to 13 on a motorway, and stays
          within these limits.
        </AppText>
      </BottomSheet>
    </>
  );
}
