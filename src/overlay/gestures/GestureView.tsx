import {useAtomValue} from 'jotai';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement, ReactNode} from 'react';
import styled from 'styled-components/native';

import {spokenSummaryAtom} from '@/atoms/readouts';

import OverlayMessage from '../components/OverlayMessage';
import {useAccessibilityActions} from './useAccessibilityActions';
import {useWindowGestures} from './useWindowGestures';

/** The one touch target of window and icon: a touched view must stay mounted until release. */
export default function GestureView({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {panHandlers, isLockHintVisible} = useWindowGestures();
  const accessibilityProps = useAccessibilityActions();
  const spokenSummary = useAtomValue(spokenSummaryAtom);
  return (
    <TouchTarget
      testID="gesture-view"
      collapsable={false}
      pointerEvents="box-only"
      accessible
      role="summary"
      aria-label={spokenSummary}
      {...accessibilityProps}
      {...panHandlers}>
      {children}
      {isLockHintVisible && (
        <OverlayMessage icon={Lock} title="Locked" hint="Hold to unlock" />
      )}
    </TouchTarget>
  );
}

const TouchTarget = styled.View`
  flex: 1;
`;
