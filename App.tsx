import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import RuntimeProvider from '@/components/RuntimeProvider';
import AppNavigator from '@/navigation/AppNavigator';
import ErrorScreen from '@/screens/ErrorScreen';
import type {Runtime} from '@/services/createRuntime';

/** The Activity's React root. */
export default function App({runtime}: {runtime: Runtime}): ReactElement {
  return (
    <RuntimeProvider runtime={runtime}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary FallbackComponent={ErrorScreen}>
          <AppNavigator />
        </ErrorBoundary>
      </SafeAreaProvider>
    </RuntimeProvider>
  );
}
