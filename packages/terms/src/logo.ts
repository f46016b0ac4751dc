/** The tick of src/assets/logo.svg, in a 64 × 64 view box. */
export const LOGO_TICK_PATH =
  'M11.5 34.5 17 28.8 26.2 37.4C32.5 28 40.5 19.8 50.5 13.5L46.8 18.2 53 14.8 48.4 20.8 52.5 18.8C42.5 28.2 34.6 38.4 28.2 50L25 50.4C21.2 44.6 16.7 39.3 11.5 34.5Z';
