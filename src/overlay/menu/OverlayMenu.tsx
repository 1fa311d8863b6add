import AppWindow from 'lucide-react-native/icons/app-window';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import PointerOff from 'lucide-react-native/icons/pointer-off';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import Icon from '@/components/Icon';
import LayerPicker from '@/components/LayerPicker';
import SwitchIndicator from '@/components/SwitchIndicator';
import {useIsLocked} from '@/hooks/useIsLocked';
import {useSetting} from '@/hooks/useSetting';

import WindowShell from '../components/WindowShell';
import OverlayMenuItem from './OverlayMenuItem';
import {useOverlayMenu} from './useOverlayMenu';

export default function OverlayMenu(): ReactElement {
  const {restartIdleTimer, selectSettings, openApp, hideOverlay} =
    useOverlayMenu();
  const traffic = useSetting('traffic');
  const isLocked = useIsLocked();
  const isTrafficLocked = isLocked({traffic: true});
  return (
    <WindowShell testID="overlay-menu" onTouchStart={restartIdleTimer}>
      <Items>
        <Layers>
          <LayerPicker
            isCompact
            onSelect={baseLayer => selectSettings({baseLayer})}
          />
        </Layers>
        <OverlayMenuItem
          icon={TrafficCone}
          label="Traffic"
          role="switch"
          aria-label={isTrafficLocked ? 'Traffic, Premium' : 'Traffic'}
          aria-checked={traffic}
          onPress={() => selectSettings({traffic: !traffic})}
          trailing={
            isTrafficLocked ? (
              <Icon icon={Lock} color="warning" size={16} />
            ) : (
              <SwitchIndicator isOn={traffic} />
            )
          }
        />
        <OverlayMenuItem icon={AppWindow} label="Open app" onPress={openApp} />
        <ItemPair>
          <OverlayMenuItem
            icon={PointerOff}
            label="Lock"
            onPress={() => selectSettings({touchLock: true})}
          />
          <OverlayMenuItem icon={EyeOff} label="Hide" onPress={hideOverlay} />
        </ItemPair>
      </Items>
    </WindowShell>
  );
}

const Items = styled.ScrollView.attrs({
  contentContainerStyle: {flexGrow: 1, paddingHorizontal: 14},
})``;

const ItemPair = styled.View`
  flex-grow: 1;
  flex-direction: row;
`;

const Layers = styled.View`
  padding: 12px 0 8px;
`;
