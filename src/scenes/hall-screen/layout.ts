import {maxBy, range} from 'es-toolkit';

export interface Size {
  width: number;
  height: number;
}

/** The sizes at a scale of 1, which is a 1920×1080 window. */
const LANDSCAPE_WINDOW: Size = {width: 1920, height: 1080};
const PORTRAIT_WINDOW: Size = {width: 1080, height: 1600};
const MIN_ROW_HEIGHT = 100;
const TILE_SIZES = {
  wide: {width: 600, height: 222},
  narrow: {width: 400, height: 238},
};

const MIN_WINDOW_SCALE = 0.4;
const MAX_TILE_ENLARGEMENT = 1.3;

export interface TileGrid extends Size {
  /** A `wide` tile has D, E and NS beside the total, a `narrow` one below it. */
  shape: keyof typeof TILE_SIZES;
  scale: number;
}

function computeFitScale(available: Size, content: Size): number {
  return Math.min(
    available.width / content.width,
    available.height / content.height,
  );
}

export function computeWindowScale(windowSize: Size): number {
  const reference =
    windowSize.width > windowSize.height ? LANDSCAPE_WINDOW : PORTRAIT_WINDOW;
  return Math.max(MIN_WINDOW_SCALE, computeFitScale(windowSize, reference));
}

/** Divides `areaHeight` into whole rows. */
export function computeRowLayout(
  areaHeight: number,
  scale: number,
): {pageSize: number; rowHeight: number} {
  const pageSize = Math.max(
    1,
    Math.floor(areaHeight / (MIN_ROW_HEIGHT * scale)),
  );
  return {pageSize, rowHeight: Math.floor(areaHeight / pageSize)};
}

/** Chooses the column count and shape that draw `tileCount` tiles largest in `area`. The size is one tile's. */
export function computeTileGrid(
  area: Size,
  tileCount: number,
  gap: number,
  windowScale: number,
): TileGrid | undefined {
  const candidates = range(1, tileCount + 1).flatMap(columnCount => {
    const rowCount = Math.ceil(tileCount / columnCount);
    const size = {
      // One pixel is spare, because a measured width is rounded.
      width: Math.floor((area.width - 1 + gap) / columnCount - gap),
      height: Math.floor((area.height + gap) / rowCount - gap),
    };
    return (['wide', 'narrow'] as const).map(shape => ({
      ...size,
      shape,
      scale: Math.min(
        windowScale * MAX_TILE_ENLARGEMENT,
        computeFitScale(size, TILE_SIZES[shape]),
      ),
    }));
  });
  return maxBy(
    candidates.filter(({scale}) => scale > 0),
    ({scale}) => scale,
  );
}
