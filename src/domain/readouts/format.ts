import {normalizeDegrees} from '@/domain/math';
import {convertFromMetres, convertFromMps} from '@/domain/units';
import type {Position} from '@/models/Location';
import type {Settings} from '@/models/Settings';

const CARDINALS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export type Cardinal = (typeof CARDINALS)[number];

export function formatSpeed(
  speedMps: number,
  settings: Pick<Settings, 'speedUnit' | 'showSpeedDecimal'>,
): string {
  const speed = convertFromMps(speedMps, settings.speedUnit);
  const tenths = Math.round(speed * 10);
  return settings.showSpeedDecimal && tenths < 100
    ? (tenths / 10).toFixed(1)
    : String(Math.round(speed));
}

export function formatAltitude(
  altitudeM: number,
  unit: Settings['altitudeUnit'],
): string {
  return String(Math.round(convertFromMetres(altitudeM, unit)));
}

export function getCardinal(degrees: number): Cardinal {
  return CARDINALS[Math.floor(normalizeDegrees(degrees + 22.5) / 45)];
}

export function roundDegrees(degrees: number): number {
  return normalizeDegrees(Math.round(degrees));
}

export function formatCoordinates(
  {lat, lon}: Position,
  format: Settings['coordinateFormat'],
): string {
  return format === 'dd'
    ? `${formatDecimalDegrees(lat)}, ${formatDecimalDegrees(lon)}`
    : `${formatDegreesMinutes(lat, 'N', 'S')} ${formatDegreesMinutes(lon, 'E', 'W')}`;
}

function formatDecimalDegrees(degrees: number): string {
  const text = degrees.toFixed(5);
  return text === '-0.00000' ? '0.00000' : text;
}

function formatDegreesMinutes(
  degrees: number,
  positiveHemisphere: string,
  negativeHemisphere: string,
): string {
  // Rounding before the split carries 59.9996′ into the degrees.
  const milliminutes = Math.round(Math.abs(degrees) * 60_000);
  const wholeDegrees = Math.floor(milliminutes / 60_000);
  const minutes = ((milliminutes % 60_000) / 1000).toFixed(3).padStart(6, '0');
  const hemisphere =
    degrees < 0 && milliminutes > 0 ? negativeHemisphere : positiveHemisphere;
  return `${wholeDegrees}°${minutes}′${hemisphere}`;
}
