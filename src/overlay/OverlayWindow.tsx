import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import styled from 'styled-components/native';

import {windowFlagsAtom} from '@/atoms/overlay';
import {isMenuOpenAtom} from '@/atoms/windowFrame';
import {useSetting} from '@/hooks/useSetting';

import LocationBanner from './components/LocationBanner';
import OverlayIcon from './components/OverlayIcon';
import WindowContent from './components/WindowContent';
import GestureView from './gestures/GestureView';
import OverlayMenu from './menu/OverlayMenu';

export default function OverlayWindow(): ReactElement {
  const {isIconified} = useAtomValue(windowFlagsAtom);
  const isMenuOpen = useAtomValue(isMenuOpenAtom);
  const opacity = useSetting('opacity') / 100;
  return (
    <Root testID="overlay">
      {/* The content stays mounted under the menu, because the long press is still in progress. */}
      <Content
        testID="overlay-content"
        aria-hidden={isMenuOpen}
        needsOffscreenAlphaCompositing={opacity < 1}
        collapsable={false}
        $opacity={isMenuOpen ? 0 : opacity}>
        <GestureView>
          {isIconified ? <OverlayIcon /> : <WindowContent />}
        </GestureView>
        {!isIconified && <LocationBanner />}
      </Content>
      {isMenuOpen && <OverlayMenu />}
    </Root>
  );
}

const Root = styled.View`
  flex: 1;
`;

const Content = styled.View<{$opacity: number}>`
  flex: 1;
  opacity: ${({$opacity}) => $opacity};
`;
