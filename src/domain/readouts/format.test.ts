import {
  formatAltitude,
  formatCoordinates,
  formatSpeed,
  getCardinal,
  roundDegrees,
} from './format';

test.each([
  ['kmh', '36'],
  ['mph', '22'],
  ['kn', '19'],
])('10 m/s in %s is %s', (speedUnit, expected) => {
  expect(formatSpeed(10, {speedUnit, showSpeedDecimal: false})).toBe(expected);
});

test.each([
  [2.5, '4.9'],
  [10, '19'],
  [9.96 / 1.94384, '10'],
])('with a decimal, %d m/s is %s kn', (speedMps, expected) => {
  expect(formatSpeed(speedMps, {speedUnit: 'kn', showSpeedDecimal: true})).toBe(
    expected,
  );
});

test.each([
  [100, 'ft', '328'],
  [-0.3, 'm', '0'],
  [-428, 'm', '-428'],
])('%d m in %s is %s', (altitudeM, unit, expected) => {
  expect(formatAltitude(altitudeM, unit)).toBe(expected);
});

test.each([
  [337.4, 'NW'],
  [337.5, 'N'],
  [22.4, 'N'],
  [22.5, 'NE'],
  [180, 'S'],
])('%d° is %s', (degrees, expected) => {
  expect(getCardinal(degrees)).toBe(expected);
});

test('359.6° rounds to 0°', () => {
  expect(roundDegrees(359.6)).toBe(0);
});

test.each([
  [51.153234, 71.430236, 'dd', '51.15323, 71.43024'],
  [-0.000001, -0.1, 'dd', '0.00000, -0.10000'],
  [-33.8688, 151.2093, 'ddm', '33°52.128′S 151°12.558′E'],
  [10.9999999, -5.05, 'ddm', '11°00.000′N 5°03.000′W'],
  [-0.000001, -0.000001, 'ddm', '0°00.000′N 0°00.000′E'],
])('%d, %d as %s is %s', (lat, lon, format, expected) => {
  expect(formatCoordinates({lat, lon}, format)).toBe(expected);
});
