import {act, cleanupAsync, render} from '@testing-library/react-native';
import {Profiler, useSyncExternalStore} from 'react';
import {View} from 'react-native';

import type {LocationFix} from '@/models/Location';
import OverlayRoot from '@/overlay/OverlayRoot';

import App from '../../App';
import {createFix} from '../builders';
import type {ProcessOptions} from './startProcess';
import {startProcess} from './startProcess';

function ServiceWindow({overlayHost, children}) {
  const isVisible = useSyncExternalStore(
    overlayHost.subscribeToChanges,
    () => overlayHost.nativeState?.isWindowVisible,
  );
  return isVisible ? children : null;
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts a process and mounts its React roots as Android does. */
export async function launchApp({
  hasActivity = true,
  onAppCommit = () => {},
  ...options
}: ProcessOptions & {hasActivity?: boolean; onAppCommit?(): void} = {}) {
  await cleanupAsync();
  const {services, runtime} = startProcess(options);
  const commitCounts = {app: 0, overlay: 0};
  const renderRoots = (isActivityAlive: boolean) => (
    <View>
      <Profiler
        id="app"
        onRender={() => {
          commitCounts.app += 1;
          onAppCommit();
        }}>
        {isActivityAlive && <App runtime={runtime} />}
      </Profiler>
      <Profiler id="overlay" onRender={() => (commitCounts.overlay += 1)}>
        <ServiceWindow overlayHost={services.overlayHost}>
          <OverlayRoot runtime={runtime} />
        </ServiceWindow>
      </Profiler>
    </View>
  );
  const {rerender} = render(renderRoots(hasActivity));
  await advanceTime(0);

  function emitFix(overrides: Partial<LocationFix> = {}) {
    act(() =>
      services.locationSource.emitFix(
        createFix({time: jest.now(), ...overrides}),
      ),
    );
  }

  /** Emits a fix now and then one each second for `durationS`. */
  async function emitFixes(
    durationS: number,
    overrides: Partial<LocationFix> = {},
  ) {
    emitFix(overrides);
    for (let second = 0; second < durationS; second += 1) {
      await advanceTime(1000);
      emitFix(overrides);
    }
    // Makes the time of the caller's next fix increase.
    await advanceTime(1);
  }

  return {
    ...services,
    services,
    runtime,
    commitCounts,
    emitFix,
    emitFixes,
    destroyActivity: () => rerender(renderRoots(false)),
  };
}

/** The service without an Activity, as after a start from the widget. */
export function launchOverlay(options: ProcessOptions = {}) {
  return launchApp({...options, hasActivity: false});
}
