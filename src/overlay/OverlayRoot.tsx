import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';

import RuntimeProvider from '@/components/RuntimeProvider';
import type {Runtime} from '@/services/createRuntime';

import OverlayErrorFallback from './components/OverlayErrorFallback';
import OverlayWindow from './OverlayWindow';

/** The React root in the service's window. It must work without an Activity. */
export default function OverlayRoot({
  runtime,
}: {
  runtime: Runtime;
}): ReactElement {
  return (
    <RuntimeProvider runtime={runtime}>
      <ErrorBoundary FallbackComponent={OverlayErrorFallback}>
        <OverlayWindow />
      </ErrorBoundary>
    </RuntimeProvider>
  );
}
