import {useAtomValue} from 'jotai';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import {overlayStatusAtom} from '@/atoms/readouts';
import {isNarrowWindowAtom} from '@/atoms/windowFrame';
import Icon from '@/components/Icon';
import Touchable from '@/components/Touchable';
import {
  isLocationStatus,
  LOCATION_BANNER_HEIGHT,
  OVERLAY_STATUS_LABELS,
} from '@/domain/overlayStatus';
import {useRuntime} from '@/hooks/useRuntime';
import {useSetting} from '@/hooks/useSetting';

import OverlayText from './OverlayText';

export default function LocationBanner(): ReactElement | null {
  const {overlayController} = useRuntime();
  const status = useAtomValue(overlayStatusAtom);
  const isNarrow = useAtomValue(isNarrowWindowAtom);
  const cornerRadius = useSetting('cornerRadius');
  const isTouchLocked = useSetting('touchLock');
  if (!isLocationStatus(status)) {
    return null;
  }
  return (
    <Banner
      aria-label={`${OVERLAY_STATUS_LABELS[status]}. Open Porthole`}
      onPress={() => overlayController.openApp('Home')}
      $radius={Math.max(0, cornerRadius - 1)}
      $isTouchLocked={isTouchLocked}>
      {!isNarrow && <Icon icon={LocateOff} color="error" />}
      <Lines>
        <OverlayText size={12} color="error">
          {OVERLAY_STATUS_LABELS[status]}
        </OverlayText>
        <OverlayText size={12} weight="regular" color="error">
          {isNarrow ? 'Tap to fix' : 'Tap to open Porthole'}
        </OverlayText>
      </Lines>
    </Banner>
  );
}

const Banner = styled(Touchable)<{$radius: number; $isTouchLocked: boolean}>`
  position: absolute;
  top: 1px;
  right: 1px;
  left: 1px;
  flex-direction: row;
  align-items: center;
  gap: 8px;
  height: ${LOCATION_BANNER_HEIGHT - 1}px;
  padding-left: 12px;
  border-top-left-radius: ${({$radius}) => $radius}px;
  border-top-right-radius: ${({$radius}) => $radius}px;
  background-color: ${({theme}) => theme.colors.errorContainer};
  pointer-events: ${({$isTouchLocked}) => ($isTouchLocked ? 'none' : 'auto')};
`;

const Lines = styled.View`
  gap: 2px;
`;
