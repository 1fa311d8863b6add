import {parseRecord} from './parseRecord';
import {DEFAULT_SETTINGS, settingsSchema} from './Settings';

function parseSettings(record) {
  return parseRecord(settingsSchema, JSON.stringify(record));
}

test.each([
  {opacity: 29},
  {opacity: 55.5},
  {opacity: '50'},
  {theme: 'sepia'},
  {zoomMin: 18, zoomMax: 5},
  {futureField: {enabled: true}},
])(
  '%j falls back to the default and the other fields survive',
  invalidFields => {
    expect(parseSettings({speedUnit: 'kn', ...invalidFields})).toEqual({
      ...DEFAULT_SETTINGS,
      speedUnit: 'kn',
    });
  },
);

test('the complete fields of a truncated record survive', () => {
  expect(
    parseRecord(settingsSchema, '{"speedUnit":"kn","cornerRadius":2'),
  ).toEqual({...DEFAULT_SETTINGS, speedUnit: 'kn'});
});

test('a record without the optional features loads unchanged, with each of them off', () => {
  const record = {
    speedUnit: 'mph',
    altitudeUnit: 'ft',
    baseLayer: 'terrain',
    traffic: true,
    directionMode: 'compass',
    autoZoom: false,
    zoomMin: 5,
    zoomMax: 19,
    manualZoom: 9,
    opacity: 40,
    cornerRadius: 0,
    theme: 'dark',
    infoOnly: true,
    showSpeed: false,
    showDirection: false,
    showAltitude: false,
    showCoords: false,
    singleTap: 'iconify',
    doubleTap: 'none',
    notifPriority: 'high',
    startOnBoot: true,
  };
  expect(parseSettings(record)).toEqual({
    ...record,
    northUp: false,
    zoomHysteresis: false,
    touchLock: false,
    keepScreenOn: false,
    speedAlertThresholdMps: null,
    showSpeedDecimal: false,
    coordinateFormat: 'dd',
  });
});
