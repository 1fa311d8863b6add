export type OverlayMode =
  'running' | 'paused' | 'iconified' | 'hidden' | 'stopped';
