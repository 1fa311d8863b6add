export type OverlayMode =
  'running' | 'paused' | 'iconified' | 'hidden' | 'stopped';

export const OVERLAY_MODE_LABELS: Record<OverlayMode, string> = {
  running: 'Running',
  paused: 'Paused',
  iconified: 'Iconified',
  hidden: 'Hidden',
  stopped: 'Stopped',
};
