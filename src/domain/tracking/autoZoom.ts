import {clampNumber} from '@/domain/math';
import {convertToMps} from '@/domain/units';
import type {Settings} from '@/models/Settings';

const STATIONARY_ZOOM = 17;
const TOP_SPEED_ZOOM = 13;
const ZOOM_BANDS = [
  {belowMps: convertToMps(10, 'kmh'), zoom: STATIONARY_ZOOM},
  {belowMps: convertToMps(40, 'kmh'), zoom: 16},
  {belowMps: convertToMps(80, 'kmh'), zoom: 15},
  {belowMps: convertToMps(120, 'kmh'), zoom: 14},
];

const HOLD_MS = 3000;
const HYSTERESIS_BOUNDARY_RATIO = 0.75;
const HYSTERESIS_HOLD_MS = 15_000;
/** Outlasts a typical stop at a traffic light. */
const HYSTERESIS_LOW_SPEED_HOLD_MS = 60_000;
const HYSTERESIS_LOW_SPEED_MPS = convertToMps(7, 'kmh');

interface ZoomCandidate {
  zoom: number;
  holdMs: number;
}

export interface AutoZoomState {
  /** The current band's zoom, unclamped; `null` before the first speed. */
  zoom: number | null;
  pending: (ZoomCandidate & {startedAt: number}) | null;
}

export const INITIAL_AUTO_ZOOM_STATE: AutoZoomState = {
  zoom: null,
  pending: null,
};

export function updateAutoZoom(
  state: AutoZoomState,
  speedMps: number | null,
  time: number,
  hasHysteresis: boolean,
): AutoZoomState {
  const {zoom, pending} = state;
  if (speedMps === null) {
    return {zoom, pending: null};
  }
  if (zoom === null) {
    return {zoom: getBandZoom(speedMps), pending: null};
  }

  const candidate = getCandidate(zoom, speedMps, hasHysteresis);
  if (candidate.zoom === zoom) {
    return {zoom, pending: null};
  }
  if (pending?.zoom !== candidate.zoom || pending.holdMs !== candidate.holdMs) {
    return {zoom, pending: {...candidate, startedAt: time}};
  }
  const isHoldComplete = time - pending.startedAt >= pending.holdMs;
  return isHoldComplete ? {zoom: pending.zoom, pending: null} : state;
}

/** Returns the zoom level for 256 px tiles. */
export function resolveZoom(state: AutoZoomState, settings: Settings): number {
  return settings.autoZoom
    ? clampNumber(
        state.zoom ?? STATIONARY_ZOOM,
        settings.zoomMin,
        settings.zoomMax,
      )
    : settings.manualZoom;
}

function getBandZoom(speedMps: number): number {
  return (
    ZOOM_BANDS.find(band => speedMps < band.belowMps)?.zoom ?? TOP_SPEED_ZOOM
  );
}

function getCandidate(
  currentZoom: number,
  speedMps: number,
  hasHysteresis: boolean,
): ZoomCandidate {
  const bandZoom = getBandZoom(speedMps);
  if (!hasHysteresis || bandZoom <= currentZoom) {
    return {zoom: bandZoom, holdMs: HOLD_MS};
  }
  return {
    zoom: getBandZoom(speedMps / HYSTERESIS_BOUNDARY_RATIO),
    holdMs:
      speedMps < HYSTERESIS_LOW_SPEED_MPS
        ? HYSTERESIS_LOW_SPEED_HOLD_MS
        : HYSTERESIS_HOLD_MS,
  };
}
