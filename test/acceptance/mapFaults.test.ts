import {act, screen} from '@testing-library/react-native';

import {createTestServices} from '../createTestServices';
import {launchOverlay} from '../harness/launchApp';
import {getReadout} from '../harness/queries';
import {PREMIUM} from '../harness/startProcess';

async function showMap(options = {}) {
  const app = await launchOverlay({...PREMIUM, ...options});
  await app.emitFixes(0);
  function reportError(resource, httpStatus, sourceId = 'normal') {
    act(() => app.map.props.onLoadError({resource, httpStatus, sourceId}));
  }
  return {...app, reportError};
}

function getMapHint() {
  return (
    screen.queryByText(/^(No map|Map unavailable)$/)?.props.children ?? null
  );
}

test.each([
  ['source', 401, 'Map unavailable'],
  ['tile', 403, 'Map unavailable'],
  ['source', 404, 'No map'],
  ['tile', 429, 'No map'],
  ['tile', 500, 'No map'],
  // Garbage and timeouts have no HTTP status.
  ['tile', null, 'No map'],
  ['source', null, 'No map'],
])(
  'a %s error with HTTP status %s shows "%s"',
  async (resource, httpStatus, expectedHint) => {
    const {reportError} = await showMap();
    reportError(resource, httpStatus);
    expect(getMapHint()).toBe(expectedHint);
  },
);

test('a failing traffic tile shows no hint', async () => {
  const {reportError} = await showMap({settings: {traffic: true}});
  reportError('tile', 500, 'traffic');
  expect(getMapHint()).toBeNull();
});

test.each([
  ['satellite', {baseLayer: 'satellite'}, 0],
  ['traffic', {traffic: true}, 1],
])(
  '%s without a source shows "Map unavailable"',
  async (sourceId, settings, expectedMountCount) => {
    const services = createTestServices();
    services.configuration.map.sourceUrls[sourceId] = null;
    const {map} = await showMap({services, settings});
    expect(getMapHint()).toBe('Map unavailable');
    expect(map.mountCount).toBe(expectedMountCount);
  },
);

test('the map stays mounted offline, so cached tiles remain', async () => {
  const {map, isOnline} = await showMap();
  act(() => isOnline.emitValue(false));
  expect(map).toMatchObject({mountCount: 1, props: expect.anything()});
});

test('a tile error expires after 15 s', async () => {
  const {reportError, emitFixes} = await showMap();
  reportError('tile', 500);

  await emitFixes(14);
  expect(getMapHint()).toBe('No map');

  await emitFixes(1);
  expect(getMapHint()).toBeNull();
});

test('a failed source is reloaded on reconnection', async () => {
  const {map, isOnline, reportError} = await showMap();
  act(() => isOnline.emitValue(false));
  reportError('source', null);
  act(() => isOnline.emitValue(true));
  expect(map.mountCount).toBe(2);
});

test('a refused key recovers without a restart', async () => {
  const {map, reportError, emitFixes} = await showMap();
  reportError('source', 401);
  await emitFixes(30);
  expect(map.mountCount).toBe(2);
  expect(getMapHint()).toBeNull();
});

describe('a map that throws', () => {
  beforeEach(() => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => console.error.mockRestore());

  test('leaves the readouts running', async () => {
    const {map, emitFixes} = await launchOverlay();
    map.renderError = new Error('GL context lost');
    await emitFixes(1, {speedMs: 25});
    expect(getReadout('speed-value')).toHaveTextContent('90');
  });

  test('is mounted again after the backoff', async () => {
    const {map, emitFixes} = await launchOverlay();
    map.renderError = new Error('GL context lost');
    await emitFixes(1);
    map.renderError = null;
    await emitFixes(30);
    expect(map.props).not.toBeNull();
  });
});
