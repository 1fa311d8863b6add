import {useAtomValue} from 'jotai';
import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Pause from 'lucide-react-native/icons/pause';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import {overlayStatusAtom} from '@/atoms/readouts';
import {isNarrowWindowAtom} from '@/atoms/windowFrame';
import Icon from '@/components/Icon';
import type {BadgeStatus} from '@/domain/overlayStatus';
import {
  isLocationStatus,
  OVERLAY_STATUS_LABELS,
  STATUS_BADGE_HEIGHT,
} from '@/domain/overlayStatus';
import {useSetting} from '@/hooks/useSetting';

import {useCornerInset} from '../useCornerInset';
import OverlayText from './OverlayText';

const ICONS: Record<BadgeStatus, LucideIcon> = {
  paused: Pause,
  searchingGps: SatelliteDish,
  mapUnavailable: CircleAlert,
  noMap: CloudOff,
};

export default function StatusBadge(): ReactElement | null {
  const status = useAtomValue(overlayStatusAtom);
  const isNarrow = useAtomValue(isNarrowWindowAtom);
  const isInfoOnly = useSetting('infoOnly');
  const cornerInset = useCornerInset();
  if (status === null || isLocationStatus(status)) {
    return null;
  }
  const content = (
    <>
      {!isNarrow && <Icon icon={ICONS[status]} color="white" size={13} />}
      <OverlayText size={isNarrow ? 11 : 12} lineHeight={16} color="white">
        {OVERLAY_STATUS_LABELS[status]}
      </OverlayText>
    </>
  );
  return isInfoOnly ? (
    <Bar>{content}</Bar>
  ) : (
    <Pill $offset={7 + cornerInset / 2}>{content}</Pill>
  );
}

const Badge = styled.View`
  position: absolute;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 5px;
  height: ${STATUS_BADGE_HEIGHT}px;
  background-color: ${({theme}) => theme.colors.badge};
`;

const Pill = styled(Badge)<{$offset: number}>`
  top: ${({$offset}) => $offset}px;
  left: ${({$offset}) => $offset}px;
  padding: 0 9px;
  border-radius: 12px;
`;

const Bar = styled(Badge)`
  top: 0;
  width: 100%;
`;
