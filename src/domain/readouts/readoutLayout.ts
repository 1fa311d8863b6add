import type {Size} from '@/models/Geometry';
import type {Settings} from '@/models/Settings';

export interface ReadoutSelection {
  speed: boolean;
  direction: boolean;
  /** Without degrees, the direction is its cardinal letters only. */
  degrees: boolean;
  altitude: boolean;
  coordinates: boolean;
}

/** `strip` is below the map. `wide` and `stacked` fill an info-only window. */
type Arrangement = 'strip' | 'wide' | 'stacked';

export interface ReadoutLayout {
  arrangement: Arrangement;
  selection: ReadoutSelection;
  /** A smaller speed and no icons. */
  isCompact: boolean;
  /** Multiplies every length; 1 in the default window. */
  scale: number;
  /** Unscaled. */
  speedFontSize: number;
}

interface DetailLevel {
  omitted: Partial<ReadoutSelection>;
  isCompact: boolean;
  /** Below this scale the level's smallest text is illegible. */
  minScale: number;
}

const DETAIL_LEVELS: DetailLevel[] = [
  {omitted: {}, isCompact: false, minScale: 0.88},
  {omitted: {coordinates: false}, isCompact: false, minScale: 0.82},
  {omitted: {coordinates: false}, isCompact: true, minScale: 0.82},
  {
    omitted: {coordinates: false, altitude: false},
    isCompact: true,
    minScale: 0.78,
  },
];

const LOWEST_DETAIL_LEVEL: DetailLevel = {
  omitted: {coordinates: false, altitude: false, degrees: false},
  isCompact: true,
  minScale: 0,
};

// Unscaled sizes of the widest values, so that the layout is the same for every fix.
const SPEED_WIDTH_PER_FONT_SIZE = 1.9; // "888"
const SPEED_UNIT_WIDTH = 30; // "km/h"
const DETAIL_TEXT_WIDTH = 58; // "338° NW", "29032 ft"
const DETAIL_ICON_WIDTH = 18;
const CARDINAL_WIDTH = 26;
const COORDINATES_WIDTH = {dd: 132, ddm: 152};

export const HORIZONTAL_PADDING = 12;
export const VERTICAL_PADDING = 6;
export const DETAIL_FONT_SIZE = 13;
export const DETAIL_LINE_HEIGHT = 18;
/** The space beside a strip's bottom row that the resize handle occupies. */
export const HANDLE_CLEARANCE = 10;

const MAX_STRIP_HEIGHT_RATIO = 0.32;
/** The strip grows only in a window wider than this, so the map gains most of the space. */
const STRIP_GROWTH_WIDTH = 230;
const MIN_STACKED_ASPECT_RATIO = 0.75;

function selectEnabledReadouts(settings: Settings): ReadoutSelection {
  const {showSpeed, showDirection, showAltitude, showCoords} = settings;
  const hasOtherContent =
    !settings.infoOnly || showDirection || showAltitude || showCoords;
  return {
    speed: showSpeed || !hasOtherContent,
    direction: showDirection,
    degrees: showDirection,
    altitude: showAltitude,
    coordinates: showCoords,
  };
}

/** Returns the most detailed layout that is legible in `size`. */
export function getReadoutLayout(
  size: Size,
  settings: Settings,
): ReadoutLayout {
  const level = DETAIL_LEVELS.find(
    candidate =>
      fitLayout(size, settings, candidate).scale >= candidate.minScale,
  );
  return fitLayout(size, settings, level ?? LOWEST_DETAIL_LEVEL);
}

function fitLayout(
  size: Size,
  settings: Settings,
  {omitted, isCompact}: DetailLevel,
): ReadoutLayout {
  const arrangement = getArrangement(size, settings);
  const unscaledLayout: ReadoutLayout = {
    arrangement,
    selection: {...selectEnabledReadouts(settings), ...omitted},
    isCompact,
    scale: 1,
    speedFontSize: getSpeedFontSize(arrangement, isCompact),
  };
  const required = measureLayout(unscaledLayout, settings);
  const widthScale = size.width / required.width;
  const heightScale = size.height / required.height;
  const scale =
    arrangement === 'strip'
      ? Math.min(
          widthScale,
          heightScale * MAX_STRIP_HEIGHT_RATIO,
          Math.max(1, size.width / STRIP_GROWTH_WIDTH),
        )
      : Math.min(widthScale, heightScale);
  // Steps of 0.02 let most resize events reuse the rendered readouts.
  return {...unscaledLayout, scale: Math.floor(scale * 50) / 50};
}

function getArrangement(size: Size, settings: Settings): Arrangement {
  if (!settings.infoOnly) {
    return 'strip';
  }
  return size.height / size.width >= MIN_STACKED_ASPECT_RATIO
    ? 'stacked'
    : 'wide';
}

function getSpeedFontSize(
  arrangement: Arrangement,
  isCompact: boolean,
): number {
  if (arrangement === 'strip') {
    return isCompact ? 28 : 36;
  }
  return isCompact ? 38 : 52;
}

function measureLayout(
  {arrangement, selection, isCompact, speedFontSize}: ReadoutLayout,
  {coordinateFormat}: Settings,
): Size {
  const speedWidth = selection.speed
    ? speedFontSize * SPEED_WIDTH_PER_FONT_SIZE + SPEED_UNIT_WIDTH
    : 0;
  const speedHeight = selection.speed ? speedFontSize : 0;
  const detailCount = Number(selection.direction) + Number(selection.altitude);
  const detailWidth = getDetailWidth(selection, isCompact);
  const coordinatesWidth = selection.coordinates
    ? COORDINATES_WIDTH[coordinateFormat] + HANDLE_CLEARANCE
    : 0;
  const coordinatesHeight = selection.coordinates ? DETAIL_LINE_HEIGHT : 0;

  const mainSizes: Record<Arrangement, Size> = {
    strip: {
      width:
        speedWidth +
        detailWidth +
        (selection.coordinates ? 0 : HANDLE_CLEARANCE),
      height: Math.max(speedHeight, detailCount * DETAIL_LINE_HEIGHT),
    },
    wide: {
      width: Math.max(speedWidth, detailCount * detailWidth + HANDLE_CLEARANCE),
      height: speedHeight + Math.min(detailCount, 1) * DETAIL_LINE_HEIGHT,
    },
    stacked: {
      width: Math.max(speedWidth, detailWidth),
      height: speedHeight + detailCount * DETAIL_LINE_HEIGHT,
    },
  };
  const main = mainSizes[arrangement];
  return {
    width: Math.max(main.width, coordinatesWidth) + 2 * HORIZONTAL_PADDING,
    height: main.height + coordinatesHeight + 2 * VERTICAL_PADDING,
  };
}

function getDetailWidth(
  selection: ReadoutSelection,
  isCompact: boolean,
): number {
  if (selection.degrees || selection.altitude) {
    return DETAIL_TEXT_WIDTH + (isCompact ? 0 : DETAIL_ICON_WIDTH);
  }
  return selection.direction ? CARDINAL_WIDTH : 0;
}
