import {act} from '@testing-library/react-native';

function readCounts({overlayHost, map, storage, commitCounts}) {
  return {
    notifications: overlayHost.notificationCount,
    cameraUpdates: map.cameraUpdateCount,
    storageWrites: storage.writeCount,
    overlayCommits: commitCounts.overlay,
    appCommits: commitCounts.app,
  };
}

/** Returns how much each work count grows during `action`, divided by `divisor`. */
export function measureWork(app, action, divisor = 1) {
  const before = readCounts(app);
  action();
  return Object.fromEntries(
    Object.entries(readCounts(app)).map(([name, count]) => [
      name,
      (count - before[name]) / divisor,
    ]),
  );
}

/** Delivers the next `durationS` seconds of `track`. */
export function playTrack(app, track, durationS: number) {
  for (let second = 0; second < durationS; second += 1) {
    const {fix, headings} = track.next().value;
    app.emitFix(fix);
    for (const heading of headings) {
      act(() => {
        app.locationSource.emitHeading(heading);
        jest.advanceTimersByTime(1000 / headings.length);
      });
    }
    act(() => jest.advanceTimersByTime(headings.length === 0 ? 1000 : 0));
  }
}

/** Work per 1 Hz fix, after one second in which the map mounts. */
export function measureWorkPerFix(app, track, durationS: number) {
  playTrack(app, track, 1);
  return measureWork(app, () => playTrack(app, track, durationS), durationS);
}
