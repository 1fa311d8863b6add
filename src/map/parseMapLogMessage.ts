import type {MapSourceId} from '@/models/Configuration';

import type {MapLoadError} from './MapViewProps';

const SOURCE_IDS: MapSourceId[] = ['normal', 'terrain', 'satellite', 'traffic'];

const LOAD_FAILURE_PATTERN = /Failed to load (tile \S+ for )?source (\w+):/;
const HTTP_STATUS_PATTERN = /HTTP status code (\d{3})\b/;

export function isMapSourceId(value: unknown): value is MapSourceId {
  return SOURCE_IDS.some(sourceId => sourceId === value);
}

/** MapLibre Native reports load failures only in its log. Any other message gives `null`. */
export function parseMapLogMessage(message: string): MapLoadError | null {
  const [, tileClause, sourceId] = LOAD_FAILURE_PATTERN.exec(message) ?? [];
  // A request is canceled when its tile leaves the view.
  if (!isMapSourceId(sourceId) || message.includes('Canceled')) {
    return null;
  }
  const statusMatch = HTTP_STATUS_PATTERN.exec(message);
  return {
    resource: tileClause ? 'tile' : 'source',
    sourceId,
    httpStatus: statusMatch ? Number(statusMatch[1]) : null,
  };
}
