import {mapReloadCountAtom} from '@/atoms/map';

import {startProcess} from '../../test/harness/startProcess';

const SOURCE_ERROR = {resource: 'source', sourceId: 'normal', httpStatus: 500};

/** Makes the source fail now and after each reload. Returns the reload times in seconds. */
function recordReloads({store, mapErrorHandler}) {
  const startTime = jest.now();
  const reloadTimes = [];
  store.sub(mapReloadCountAtom, () => {
    reloadTimes.push((jest.now() - startTime) / 1000);
    mapErrorHandler.handleLoadError(SOURCE_ERROR);
  });
  mapErrorHandler.handleLoadError(SOURCE_ERROR);
  return reloadTimes;
}

test('the reload delay doubles from 30 s to 5 min', () => {
  const reloadTimes = recordReloads(startProcess().runtime);
  jest.advanceTimersByTime(1_200_000);
  expect(reloadTimes).toEqual([30, 90, 210, 450, 750, 1050]);
});

test.each([
  ['paused', ({overlayHost}) => overlayHost.emitCommand('pause')],
  ['hidden', ({overlayHost}) => overlayHost.emitCommand('hide')],
  ['the screen is off', ({overlayHost}) => overlayHost.emitScreenState(false)],
  ['offline', ({isOnline}) => isOnline.emitValue(false)],
])('nothing is reloaded while %s', (_state, enterState) => {
  const {runtime, services} = startProcess();
  const reloadTimes = recordReloads(runtime);
  enterState(services);
  jest.advanceTimersByTime(1_200_000);
  expect(reloadTimes).toEqual([]);
});

test('a burst of errors causes one reload', () => {
  const {store, mapErrorHandler} = startProcess().runtime;
  for (let index = 0; index < 1000; index += 1) {
    mapErrorHandler.handleLoadError(SOURCE_ERROR);
  }
  jest.advanceTimersByTime(1_200_000);
  expect(store.get(mapReloadCountAtom)).toBe(1);
});
