import {execFileSync} from 'node:child_process';

import type {LocationFix} from '@/models/Location';

import {type Coordinate, getAngleBetween, ruler} from './geometry';

type DemoFix = Record<keyof LocationFix, number>;

// The tile reader's libraries are ES modules, so it runs under tsx, as it does in development.
const DRIVE_SCRIPT = `
  const {readOsmFeatures} = require('../tile-server/osmFeatures');
  const {createDemoDrive} = require('./createDemoDrive');
  console.log(JSON.stringify(createDemoDrive(readOsmFeatures())));
`;

const fixes: DemoFix[] = JSON.parse(
  execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--eval', DRIVE_SCRIPT],
    {cwd: __dirname, encoding: 'utf8'},
  ),
);

function getCoordinate({lon, lat}: DemoFix): Coordinate {
  return [lon, lat];
}

/** Includes the step from the last fix to the first. */
const steps = fixes.map((from, index) => {
  const to = fixes[(index + 1) % fixes.length];
  return {
    from,
    to,
    distanceM: ruler.distance(getCoordinate(from), getCoordinate(to)),
    bearingDeg: ruler.bearing(getCoordinate(from), getCoordinate(to)),
  };
});

describe('createDemoDrive', () => {
  test('has one fix per second', () => {
    expect(fixes.map(fix => fix.time)).toEqual(
      fixes.map((_, index) => index * 1000),
    );
  });

  test('is about 8 km long', () => {
    expect(ruler.lineDistance(fixes.map(getCoordinate)) / 1000).toBeCloseTo(
      8,
      0,
    );
  });

  test('starts north-east at 72 km/h', () => {
    expect(fixes[0].speedMs * 3.6).toBeCloseTo(72);
    expect(getAngleBetween(fixes[0].courseDeg, 42)).toBeLessThan(3);
  });

  test('crosses the river within 20 s', () => {
    const distancesM = fixes
      .slice(0, 20)
      .map(fix => ruler.distance(getCoordinate(fix), [71.43024, 51.15323]));

    expect(Math.min(...distancesM)).toBeLessThan(20);
  });

  test('moves at the reported speed', () => {
    const errorsM = steps.map(({from, to, distanceM}) =>
      Math.abs(distanceM - (from.speedMs + to.speedMs) / 2),
    );

    expect(Math.max(...errorsM)).toBeLessThan(3);
  });

  test('moves along the reported course', () => {
    const errorsDeg = steps
      .filter(step => step.distanceM > 1)
      .map(({from, bearingDeg}) => getAngleBetween(from.courseDeg, bearingDeg));

    expect(Math.max(...errorsDeg)).toBeLessThan(25);
  });

  test('changes speed by less than 2.5 m/s per second', () => {
    const changes = steps.map(({from, to}) =>
      Math.abs(to.speedMs - from.speedMs),
    );

    expect(Math.max(...changes)).toBeLessThan(2.5);
  });

  test.each([
    [0, 0],
    [10, 39],
    [40, 79],
    [80, 119],
    [120, 130],
  ])('holds %i to %i km/h for 6 s', (minKmh, maxKmh) => {
    const isInBand = fixes.map(
      ({speedMs}) => speedMs * 3.6 >= minKmh && speedMs * 3.6 <= maxKmh,
    );

    expect(isInBand.map(Number).join('')).toContain('1'.repeat(6));
  });
});
