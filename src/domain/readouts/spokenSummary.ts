import type {OverlayStatus} from '@/domain/overlayStatus';
import {OVERLAY_STATUS_LABELS} from '@/domain/overlayStatus';
import {SPEED_UNITS} from '@/domain/units';

import type {Cardinal} from './format';
import type {Readouts} from './readouts';
import {NO_VALUE} from './readouts';

const CARDINAL_NAMES: Record<Cardinal, string> = {
  N: 'north',
  NE: 'north-east',
  E: 'east',
  SE: 'south-east',
  S: 'south',
  SW: 'south-west',
  W: 'west',
  NW: 'north-west',
};

/** The overlay's accessibility label, such as "72 kilometres per hour, north-east". */
export function createSpokenSummary(
  {speed, direction}: Readouts,
  status: OverlayStatus | null,
): string {
  const phrases = [
    status && OVERLAY_STATUS_LABELS[status],
    speed &&
      speed.text !== NO_VALUE &&
      `${speed.text} ${SPEED_UNITS[speed.unit].spokenName}`,
    speed?.tone === 'alert' && 'over your speed alert',
    direction?.cardinal && CARDINAL_NAMES[direction.cardinal],
  ];
  return phrases.filter(Boolean).join(', ') || 'Floating map';
}
