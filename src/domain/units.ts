import type {Settings, SpeedUnit} from '@/models/Settings';

interface SpeedUnitDefinition {
  unitsPerMps: number;
  symbol: string;
  spokenName: string;
}

export const SPEED_UNITS: Record<SpeedUnit, SpeedUnitDefinition> = {
  kmh: {unitsPerMps: 3.6, symbol: 'km/h', spokenName: 'kilometres per hour'},
  mph: {unitsPerMps: 2.23694, symbol: 'mph', spokenName: 'miles per hour'},
  kn: {unitsPerMps: 1.94384, symbol: 'kn', spokenName: 'knots'},
};

const FEET_PER_METRE = 3.28084;

export function convertFromMps(speedMps: number, unit: SpeedUnit): number {
  return speedMps * SPEED_UNITS[unit].unitsPerMps;
}

export function convertToMps(speed: number, unit: SpeedUnit): number {
  return speed / SPEED_UNITS[unit].unitsPerMps;
}

export function convertFromMetres(
  altitudeM: number,
  unit: Settings['altitudeUnit'],
): number {
  return unit === 'ft' ? altitudeM * FEET_PER_METRE : altitudeM;
}
