import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import styled from 'styled-components/native';

import Touchable from '@/components/Touchable';

import OverlayMessage from './OverlayMessage';
import WindowShell from './WindowShell';

export default function OverlayErrorFallback({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return (
    <RetryButton
      aria-label="Map stopped. Tap to reload"
      onPress={() => resetErrorBoundary()}>
      <WindowShell>
        <OverlayMessage
          icon={RotateCcw}
          title="Map stopped"
          hint="Tap to reload"
        />
      </WindowShell>
    </RetryButton>
  );
}

const RetryButton = styled(Touchable)`
  flex: 1;
`;
