import CheapRuler from 'cheap-ruler';

import {convertKmhToMps, createFix, createHeading} from '../builders';

const HEADING_RATE_HZ = 16;
const START_FIX = createFix();
const ruler = new CheapRuler(START_FIX.lat, 'meters');

/** Deterministic and aperiodic, in [-1, 1]. */
function getNoise(index: number) {
  return (Math.sin(index * 12.9898) * 43758.5453) % 1;
}

function movePosition({lon, lat}, distanceM: number, bearingDeg: number) {
  const [nextLon, nextLat] = ruler.destination(
    [lon, lat],
    distanceM,
    bearingDeg,
  );
  return {lon: nextLon, lat: nextLat};
}

function createHeadings(second: number, getDegrees) {
  return Array.from({length: HEADING_RATE_HZ}, (_, index) => {
    const time = second + index / HEADING_RATE_HZ;
    return createHeading(getDegrees(time) + 0.5 * getNoise(time));
  });
}

// Each generator yields one second of sensor input at a time, without end.

/** Every readout changes with almost every fix. */
export function* generateDrive() {
  let position = {lat: START_FIX.lat, lon: START_FIX.lon};
  for (let second = 0; ; second += 1) {
    const speedMs = convertKmhToMps(
      70 + 62 * Math.sin(second / 40) + 3 * getNoise(second),
    );
    const courseDeg = (second * 1.7 + 2 * getNoise(second) + 360) % 360;
    position = movePosition(position, speedMs, courseDeg);
    yield {
      fix: {
        ...position,
        speedMs,
        courseDeg,
        altitudeM: 400 + 80 * Math.sin(second / 70),
      },
      headings: [],
    };
  }
}

/** Position drift of 15 m with jitter, and a speed spike every 100 s. */
export function* generateParking() {
  for (let second = 0; ; second += 1) {
    const position = movePosition(
      START_FIX,
      15 * Math.sin(second / 60) + getNoise(second),
      second / 4,
    );
    const speedMs = second % 100 === 99 ? 0.8 : 0.2 + 0.2 * getNoise(second);
    yield {
      fix: {...position, speedMs, courseDeg: 180 + 180 * getNoise(second)},
      headings: [],
    };
  }
}

export function* generateCompassWalk() {
  for (let second = 0; ; second += 1) {
    yield {
      fix: {
        ...movePosition(START_FIX, 1.4 * second, 90),
        speedMs: 1.4 + 0.2 * getNoise(second),
      },
      headings: createHeadings(second, time => 90 + 60 * Math.sin(time)),
    };
  }
}

/** Identical fixes, and only sensor noise from the compass. */
export function* generateRest() {
  for (let second = 0; ; second += 1) {
    yield {fix: {speedMs: 0}, headings: createHeadings(second, () => 42.5)};
  }
}
