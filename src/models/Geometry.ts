// All values are in dp, measured from the screen's top left.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Frame extends Point, Size {}

/** The insets cover the system bars and the cutout. */
export interface DisplayMetrics extends Size {
  insetTop: number;
  insetRight: number;
  insetBottom: number;
  insetLeft: number;
}

export type HorizontalSide = 'left' | 'right';
