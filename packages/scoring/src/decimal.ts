/** A mark or score as an integer count of thousandths: 13.150 is 13150. */
export type Thousandths = number;

const DECIMAL_PATTERN = /^(-?)(\d{0,6})(?:[.,](\d{0,3}))?$/;

/** Parses `text` with a point or a comma. Returns null if it is not a decimal with at most three fraction digits. */
export function parseDecimal(text: string): Thousandths | null {
  const [, sign, whole = '', fraction = ''] =
    DECIMAL_PATTERN.exec(text.trim()) ?? [];
  if (whole === '' && fraction === '') {
    return null;
  }
  const magnitude = Number(whole) * 1000 + Number(fraction.padEnd(3, '0'));
  return sign === '-' && magnitude > 0 ? -magnitude : magnitude;
}

/** Formats `value` with a point. Scores use three `fractionDigits`, marks use two. */
export function formatDecimal(
  value: Thousandths,
  fractionDigits: 2 | 3 = 3,
): string {
  const magnitude = Math.abs(value);
  const fraction = String(magnitude % 1000)
    .padStart(3, '0')
    .slice(0, fractionDigits);
  return `${value < 0 ? '-' : ''}${Math.trunc(magnitude / 1000)}.${fraction}`;
}
