import {sum, zipWith} from 'es-toolkit';
import {expect, test} from 'vitest';
import {colors} from 'theme/tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Parses `#RRGGBB` or `rgba(r, g, b, a)`. */
function parseColor(color: string) {
  const values = color.startsWith('#')
    ? [...Buffer.from(color.slice(1), 'hex')]
    : (color.match(/[\d.]+/g) ?? []).map(Number);
  return {
    channels: values.slice(0, 3).map(value => value / 255),
    alpha: values[3] ?? 1,
  };
}

/** Returns the WCAG luminance of `color` drawn over the lightest surface. */
function getLuminance(color: string) {
  const {channels, alpha} = parseColor(color);
  const linearChannels = zipWith(
    channels,
    parseColor(colors.surfaceRaised).channels,
    (top, bottom) => top * alpha + bottom * (1 - alpha),
  ).map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return sum(
    zipWith(
      linearChannels,
      LUMINANCE_WEIGHTS,
      (value, weight) => value * weight,
    ),
  );
}

function getContrast(foreground: string, background: string) {
  return (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
}

test.each(Object.entries(colors.status))(
  'a %s status pill is legible',
  (_tone, {text, fill}) => {
    expect(getContrast(text, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);

test.each([colors.accent, colors.accentMuted, ...colors.accentGradient])(
  'white text is legible on %s',
  background => {
    expect(getContrast(colors.text, background)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  },
);

test.each(['textSecondary', 'accentText', 'gold'] as const)(
  '%s is legible in a selected row',
  name => {
    expect(getContrast(colors[name], colors.accentSoft)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  },
);

test('the outline of an input is visible', () => {
  expect(
    getContrast(colors.borderControl, colors.surfaceRaised),
  ).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
});
