import type {PageOrientation, StyleDictionary} from 'pdfmake/interfaces';

export const COLORS = {
  text: '#000000',
  secondaryText: '#444444',
  rule: '#B8B8B8',
  paper: '#FFFFFF',
  accent: '#C91D24',
  darkAccent: '#770707',
  gold: '#B8902F',
  silver: '#868B93',
  bronze: '#A5672F',
};

/** A4, in points. */
export const PAGE_WIDTH = 595.28;
export const PAGE_HEIGHT = 841.89;
export const PAGE_MARGIN = 32;

export const CONTENT_WIDTHS: Record<PageOrientation, number> = {
  portrait: PAGE_WIDTH - 2 * PAGE_MARGIN,
  landscape: PAGE_HEIGHT - 2 * PAGE_MARGIN,
};

/** Spread into a node, because pdfmake resolves a named style anew for every property of every word. */
export const STYLES = {
  heading: {font: 'NunitoBlack', fontSize: 15},
  subheading: {font: 'NunitoBlack', fontSize: 11},
  caption: {fontSize: 7, color: COLORS.secondaryText},
} satisfies StyleDictionary;
