import type {Direction} from '@/domain/tracking/direction';
import {isAboveThreshold} from '@/domain/tracking/speedAlert';
import type {Position} from '@/models/Location';
import type {Settings, SpeedUnit} from '@/models/Settings';

import type {Cardinal} from './format';
import {
  formatAltitude,
  formatCoordinates,
  formatSpeed,
  getCardinal,
  roundDegrees,
} from './format';
import type {ReadoutSelection} from './readoutLayout';

export const NO_VALUE = '--';

export interface Measurements {
  speedMps: number | null;
  direction: Direction | null;
  altitudeM: number | null;
  position: Position | null;
}

export const NO_MEASUREMENTS: Measurements = {
  speedMps: null,
  direction: null,
  altitudeM: null,
  position: null,
};

export type ReadoutTone = 'normal' | 'dimmed' | 'alert';

export interface Readout {
  text: string;
  tone: ReadoutTone;
}

export interface SpeedReadout extends Readout {
  unit: SpeedUnit;
}

export interface DirectionReadout extends Readout {
  /** `null` when unknown or not displayed. */
  degrees: number | null;
  cardinal: Cardinal | null;
}

export interface AltitudeReadout extends Readout {
  unit: Settings['altitudeUnit'] | null;
}

/** A readout that is not displayed is `null`, so its changes cause no render. */
export interface Readouts {
  speed: SpeedReadout | null;
  direction: DirectionReadout | null;
  altitude: AltitudeReadout | null;
  coordinates: Readout | null;
}

const EMPTY_READOUT: Readout = {text: NO_VALUE, tone: 'dimmed'};

export function createReadouts(
  measurements: Measurements,
  settings: Settings,
  selection: ReadoutSelection,
  isPaused: boolean,
): Readouts {
  const {speedMps, direction, altitudeM, position} = measurements;
  const tone = isPaused ? 'dimmed' : 'normal';
  return {
    speed: selection.speed
      ? createSpeedReadout(speedMps, settings, tone)
      : null,
    direction: selection.direction
      ? createDirectionReadout(direction, selection.degrees, tone)
      : null,
    altitude: selection.altitude
      ? createAltitudeReadout(altitudeM, settings, tone)
      : null,
    coordinates: selection.coordinates
      ? createCoordinatesReadout(position, settings, tone)
      : null,
  };
}

function createSpeedReadout(
  speedMps: number | null,
  settings: Settings,
  tone: ReadoutTone,
): SpeedReadout {
  const unit = settings.speedUnit;
  if (speedMps === null) {
    return {...EMPTY_READOUT, unit};
  }
  const isAlert =
    tone === 'normal' &&
    isAboveThreshold(speedMps, settings.speedAlertThresholdMps);
  return {
    text: formatSpeed(speedMps, settings),
    tone: isAlert ? 'alert' : tone,
    unit,
  };
}

function createDirectionReadout(
  direction: Direction | null,
  hasDegrees: boolean,
  tone: ReadoutTone,
): DirectionReadout {
  if (direction === null) {
    return {...EMPTY_READOUT, degrees: null, cardinal: null};
  }
  const degrees = hasDegrees ? roundDegrees(direction.degrees) : null;
  const cardinal = getCardinal(direction.degrees);
  return {
    text: degrees === null ? cardinal : `${degrees}° ${cardinal}`,
    tone: direction.isUncertain ? 'dimmed' : tone,
    degrees,
    cardinal,
  };
}

function createAltitudeReadout(
  altitudeM: number | null,
  {altitudeUnit}: Settings,
  tone: ReadoutTone,
): AltitudeReadout {
  return altitudeM === null
    ? {...EMPTY_READOUT, unit: null}
    : {text: formatAltitude(altitudeM, altitudeUnit), tone, unit: altitudeUnit};
}

function createCoordinatesReadout(
  position: Position | null,
  {coordinateFormat}: Settings,
  tone: ReadoutTone,
): Readout {
  return position === null
    ? EMPTY_READOUT
    : {text: formatCoordinates(position, coordinateFormat), tone};
}
