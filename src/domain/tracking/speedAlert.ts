import {convertToMps} from '@/domain/units';

const TRIGGER_DELAY_MS = 2000;
const REARM_MARGIN_MPS = convertToMps(3, 'kmh');

export interface SpeedAlertState {
  /** Time of the first fix in the current run above the threshold. */
  exceededAt: number | null;
  /** The phone vibrates when this becomes `true`. */
  isTriggered: boolean;
}

export const INITIAL_SPEED_ALERT_STATE: SpeedAlertState = {
  exceededAt: null,
  isTriggered: false,
};

export function isAboveThreshold(
  speedMps: number | null,
  thresholdMps: number | null,
): boolean {
  return speedMps !== null && thresholdMps !== null && speedMps > thresholdMps;
}

export function updateSpeedAlert(
  state: SpeedAlertState,
  speedMps: number | null,
  time: number,
  thresholdMps: number | null,
): SpeedAlertState {
  if (thresholdMps === null) {
    return INITIAL_SPEED_ALERT_STATE;
  }
  if (isAboveThreshold(speedMps, thresholdMps)) {
    const exceededAt = state.exceededAt ?? time;
    return {
      exceededAt,
      isTriggered: state.isTriggered || time - exceededAt >= TRIGGER_DELAY_MS,
    };
  }
  const rearmSpeedMps = Math.max(0, thresholdMps - REARM_MARGIN_MPS);
  const isRearmed = speedMps !== null && speedMps <= rearmSpeedMps;
  return {exceededAt: null, isTriggered: state.isTriggered && !isRearmed};
}
