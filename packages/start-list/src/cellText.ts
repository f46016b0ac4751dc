/** Soft hyphens, zero-width spaces, direction marks and byte order marks. */
const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

export function normalizeCell(cell: string): string {
  return cell
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** The words of `text` in lower case, without accents or punctuation. */
export function toPlainWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ł/g, 'l');
  return plainText.match(/[a-z]+|\d+|#/g) ?? [];
}

export function hasDigit(text: string): boolean {
  return /\d/.test(text);
}

/** The spreadsheet's label of a zero-based column index: A, B, …, Z, AA. */
export function getColumnLetter(columnIndex: number): string {
  const letter = String.fromCharCode(65 + (columnIndex % 26));
  return columnIndex < 26
    ? letter
    : getColumnLetter(Math.floor(columnIndex / 26) - 1) + letter;
}
