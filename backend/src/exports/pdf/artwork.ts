import {range} from 'es-toolkit';
import type {ContentColumns} from 'pdfmake/interfaces';
import {COLORS, PAGE_HEIGHT, PAGE_WIDTH} from './theme';

export const PRODUCT_NAME = 'Chalkmark';
export const WREATH_CENTER_Y = 318;

/** The same outline as in the app's assets/logo.svg, in a square of 64. */
const TICK_PATH =
  'M11.5 34.5 17 28.8 26.2 37.4C32.5 28 40.5 19.8 50.5 13.5L46.8 18.2 53 14.8 48.4 20.8 52.5 18.8C42.5 28.2 34.6 38.4 28.2 50L25 50.4C21.2 44.6 16.7 39.3 11.5 34.5Z';
const LOGO_SVG = `<svg viewBox="0 0 64 64"><rect width="64" height="64" rx="16" fill="${COLORS.accent}"/><path d="${TICK_PATH}" fill="${COLORS.paper}"/></svg>`;

const WREATH_RADIUS = 88;
const LEAF_PAIR_COUNT = 9;

export function createLogo(): ContentColumns {
  return {
    columns: [
      {svg: LOGO_SVG, width: 18},
      {text: PRODUCT_NAME, style: 'subheading', width: 'auto', marginTop: 2},
    ],
    columnGap: 5,
  };
}

/** Returns the outline of a leaf that grows from (`x`, `y`). `direction` is in radians. */
function drawLeaf(
  x: number,
  y: number,
  direction: number,
  length: number,
): string {
  const dx = Math.cos(direction) * length;
  const dy = Math.sin(direction) * length;
  const formatPoint = (along: number, across: number): string =>
    `${(x + dx * along - dy * across).toFixed(1)} ${(y + dy * along + dx * across).toFixed(1)}`;
  const base = formatPoint(0, 0);
  return `M${base}Q${formatPoint(0.45, 0.36)} ${formatPoint(1, 0)}Q${formatPoint(0.45, -0.36)} ${base}`;
}

/** Returns the right half of a laurel wreath around the origin. */
function drawLaurelBranch(): string {
  return range(LEAF_PAIR_COUNT + 1)
    .flatMap(index => {
      const angle = 1.5 - index * 0.255;
      const tilts = index < LEAF_PAIR_COUNT ? [0.45, -0.75] : [-0.15];
      return tilts.map(tilt =>
        drawLeaf(
          Math.cos(angle) * WREATH_RADIUS,
          Math.sin(angle) * WREATH_RADIUS,
          angle - Math.PI / 2 + tilt,
          30 - index * 0.7,
        ),
      );
    })
    .join('');
}

/** Draws a whole page: a frame, ribbons in two corners and a wreath. It stays inside the area that office printers reach. */
export function drawDiplomaBackground(
  wreathColor: string,
  hasTick: boolean,
): string {
  const ribbons = `
    <path d="M24 24H250C140 40 52 104 24 250Z" fill="${COLORS.accent}"/>
    <path d="M24 24H150C88 40 42 80 24 150Z" fill="${COLORS.darkAccent}"/>
    <path d="M330 24C170 34 52 110 24 330C62 122 174 46 330 24Z" fill="${wreathColor}"/>`;
  const branch = drawLaurelBranch();
  const tick = `<path d="${TICK_PATH}" transform="translate(-48 -62) scale(1.5)"/>`;
  return `<svg viewBox="0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}">
    <rect x="24.5" y="24.5" width="${PAGE_WIDTH - 49}" height="${PAGE_HEIGHT - 49}" fill="none" stroke="${wreathColor}"/>
    ${ribbons}
    <g transform="translate(${PAGE_WIDTH - 24} ${PAGE_HEIGHT - 24}) scale(-0.6) translate(-24 -24)">${ribbons}</g>
    <g transform="translate(${PAGE_WIDTH / 2} ${WREATH_CENTER_Y})" fill="${wreathColor}">
      <path d="${branch}"/><path d="${branch}" transform="scale(-1 1)"/>${hasTick ? tick : ''}
    </g>
  </svg>`;
}
