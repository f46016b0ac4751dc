import {LOGO_TICK_PATH} from '@chalkmark/terms';
import {memoize, range} from 'es-toolkit';
import type {CanvasElement, ContentColumns} from 'pdfmake/interfaces';
import {COLORS, PAGE_HEIGHT, PAGE_WIDTH, STYLES} from './theme';

export const PRODUCT_NAME = 'Chalkmark';
export const WREATH_CENTER_Y = 318;

const TICK_SIZE = 64;
const LOGO_SIZE = 18;

/** Keeps the diploma inside the area that office printers reach. */
const FRAME_MARGIN = 24;
const WREATH_RADIUS = 88;
const LEAF_PAIR_COUNT = 9;

/** Returns a cached function that scales a path with absolute commands. Every page draws the same few paths. */
const getPathScaler = memoize((scale: number) =>
  memoize((path: string) =>
    path.replace(
      /-?[\d.]+/g,
      value => ` ${(Number(value) * scale).toFixed(2)}`,
    ),
  ),
);

/** Canvas paths render several times faster than SVG. */
function fillPath(
  path: string,
  color: string,
  x: number,
  y: number,
  scale = 1,
): CanvasElement {
  const d = getPathScaler(scale)(path);
  // @types/pdfmake does not declare the path element yet.
  return {type: 'path', d, color, x, y} as unknown as CanvasElement;
}

export function createLogo(): ContentColumns {
  return {
    columns: [
      {
        canvas: [
          {
            type: 'rect',
            x: 0,
            y: 0,
            w: LOGO_SIZE,
            h: LOGO_SIZE,
            r: LOGO_SIZE / 4,
            color: COLORS.accent,
          },
          fillPath(LOGO_TICK_PATH, COLORS.paper, 0, 0, LOGO_SIZE / TICK_SIZE),
        ],
        width: LOGO_SIZE,
      },
      {text: PRODUCT_NAME, ...STYLES.subheading, width: 'auto', marginTop: 2},
    ],
    columnGap: 5,
  };
}

/** Returns a leaf that grows from the wreath at `angle`, turned by `tilt` from the tangent. A `side` of -1 mirrors it. */
function createLeafPath(
  angle: number,
  tilt: number,
  length: number,
  side: number,
): string {
  const dx = Math.sin(angle + tilt) * length;
  const dy = -Math.cos(angle + tilt) * length;
  const formatPoint = (along: number, across: number): string => {
    const x = Math.cos(angle) * WREATH_RADIUS + dx * along - dy * across;
    const y = Math.sin(angle) * WREATH_RADIUS + dy * along + dx * across;
    return `${(side * x).toFixed(1)} ${y.toFixed(1)}`;
  };
  const base = formatPoint(0, 0);
  return `M${base}Q${formatPoint(0.45, 0.36)} ${formatPoint(1, 0)}Q${formatPoint(0.45, -0.36)} ${base}`;
}

const WREATH_PATH = range(LEAF_PAIR_COUNT + 1)
  .flatMap(index =>
    (index < LEAF_PAIR_COUNT ? [0.45, -0.75] : [-0.15]).flatMap(tilt =>
      [1, -1].map(side =>
        createLeafPath(1.5 - index * 0.255, tilt, 30 - index * 0.7, side),
      ),
    ),
  )
  .join('');

/** A negative `scale` turns the ribbons for the opposite corner. */
function drawRibbons(
  trimColor: string,
  x: number,
  y: number,
  scale: number,
): CanvasElement[] {
  return [
    fillPath('M0 0H226C116 16 28 80 0 226Z', COLORS.accent, x, y, scale),
    fillPath('M0 0H126C64 16 18 56 0 126Z', COLORS.darkAccent, x, y, scale),
    fillPath(
      'M306 0C146 10 28 86 0 306C38 98 150 22 306 0Z',
      trimColor,
      x,
      y,
      scale,
    ),
  ];
}

/** Draws a frame, ribbons in two corners and a laurel wreath. */
export function drawDiplomaBackground(
  color: string,
  hasTick: boolean,
): CanvasElement[] {
  const centerX = PAGE_WIDTH / 2;
  return [
    {
      type: 'rect',
      x: FRAME_MARGIN,
      y: FRAME_MARGIN,
      w: PAGE_WIDTH - 2 * FRAME_MARGIN,
      h: PAGE_HEIGHT - 2 * FRAME_MARGIN,
      lineColor: color,
    },
    ...drawRibbons(color, FRAME_MARGIN, FRAME_MARGIN, 1),
    ...drawRibbons(
      color,
      PAGE_WIDTH - FRAME_MARGIN,
      PAGE_HEIGHT - FRAME_MARGIN,
      -0.6,
    ),
    fillPath(WREATH_PATH, color, centerX, WREATH_CENTER_Y),
    ...(hasTick
      ? [
          fillPath(
            LOGO_TICK_PATH,
            color,
            centerX - 48,
            WREATH_CENTER_Y - 62,
            1.5,
          ),
        ]
      : []),
  ];
}
