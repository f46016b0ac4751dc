const MS_PER_DAY = 86_400_000;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);

/** What people type for "unknown". */
const PLACEHOLDER = /^([-–—?]*|n\/a)$/i;
const TIME_OF_DAY = /[ T]\d{1,2}:\d{2}.*$/;

/** Reads "12", "12.", "12.0", "1,234" and "1.2E+01". "1.000" is ambiguous. */
function parseWholeNumber(text: string): number {
  if (/^\d{1,3}[., '’]\d{3}$/.test(text)) {
    return /[.,]000$/.test(text) ? NaN : Number(text.replace(/\D/, ''));
  }
  const isDecimal = /^\d+([.,]\d*)?(e[+-]\d+)?$/i.test(text);
  const value = isDecimal ? Number(text.replace(',', '.')) : NaN;
  return Number.isInteger(value) ? value : NaN;
}

/** Returns null if `cell` has no value, and NaN if it is not a whole number. */
export function parseStartNumber(cell: string): number | null {
  return PLACEHOLDER.test(cell)
    ? null
    : parseWholeNumber(cell.normalize('NFKC').replace(/^# ?/, ''));
}

function expandTwoDigitYear(year: number, currentYear: number): number {
  return currentYear - ((currentYear - year) % 100);
}

/** Reads a year, a spreadsheet's day serial, YYYYMMDD or DDMMYYYY. */
function getYearOfNumber(text: string, currentYear: number): number {
  if (/^\d{2}$/.test(text)) {
    return expandTwoDigitYear(Number(text), currentYear);
  }
  if (/^\d{8}$/.test(text)) {
    const isYearFirst = /^(19|20)\d\d(0\d|1[0-2])/.test(text);
    return Number(isYearFirst ? text.slice(0, 4) : text.slice(4));
  }
  const value = parseWholeNumber(text);
  if (value < 10_000) {
    return value;
  }
  const year = new Date(
    SPREADSHEET_EPOCH_MS + value * MS_PER_DAY,
  ).getUTCFullYear();
  return year <= currentYear ? year : NaN;
}

/** The order of day and month does not affect the year, so it is not guessed. */
function getYearOfDate(text: string, currentYear: number): number {
  const numbers = text.match(/\d+/g) ?? [];
  const hasMonthName = text.toLowerCase() !== text.toUpperCase();
  const fullYearIndex = numbers.findIndex(number => number.length === 4);
  const yearIndex = fullYearIndex >= 0 ? fullYearIndex : numbers.length - 1;
  const year = numbers[yearIndex] ?? '';
  const dayAndMonth = numbers
    .filter((_, index) => index !== yearIndex)
    .map(Number);
  const hasMonth = hasMonthName || dayAndMonth.some(value => value <= 12);
  if (
    !hasMonth ||
    dayAndMonth.length > 2 ||
    dayAndMonth.some(value => value > 31)
  ) {
    return NaN;
  }
  if (year.length === 4) {
    return Number(year);
  }
  const hasDay = dayAndMonth.length >= (hasMonthName ? 1 : 2);
  return hasDay && year.length === 2
    ? expandTwoDigitYear(Number(year), currentYear)
    : NaN;
}

/** Returns null if `cell` has no value, and NaN if it is neither year nor date. */
export function parseBirthYear(
  cell: string,
  currentYear: number,
): number | null {
  if (PLACEHOLDER.test(cell)) {
    return null;
  }
  const text = cell
    .normalize('NFKC')
    .replace(TIME_OF_DAY, '')
    .replace(/^[*'’] ?/, '');
  return Number.isNaN(parseWholeNumber(text))
    ? getYearOfDate(text, currentYear)
    : getYearOfNumber(text, currentYear);
}
