export const COMPASS_MODE = {settings: {directionMode: 'compass'}};

/** Each state in which the app must do no work, and how the overlay host enters it. */
export const IDLE_STATES = [
  ['paused', host => host.emitCommand('pause')],
  ['hidden', host => host.emitCommand('hide')],
  ['screen off', host => host.emitScreenState(false)],
];
