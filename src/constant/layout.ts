export const GUTTER = 20;
export const MIN_TOUCH_TARGET = 48;
/** Keeps lines readable in landscape and on tablets. */
export const MAX_CONTENT_WIDTH = 560;
