import type {TableCell} from 'pdfmake/interfaces';

/** Three figure spaces and two spaces. */
const SCORE_GAP = '\u2007\u2007\u2007\u00A0 ';
/** Nunito's digits have one width, so all matching texts have one width too. */
const PACKABLE_PATTERN = /^\d[.,]\d{3}$/;

/** The width of `0.000` and `SCORE_GAP` in the default style, less a cell's padding. */
export const PACKED_SCORE_WIDTH = 38.496;

/**
 * Returns one spanning cell and its placeholders, which look like `texts` in adjacent columns of `PACKED_SCORE_WIDTH`.
 * Returns no cells if a text has another width. The time that pdfmake takes depends mostly on the number of texts.
 */
export function packScores(texts: string[]): TableCell[] {
  if (!texts.every(text => PACKABLE_PATTERN.test(text))) {
    return [];
  }
  return texts.map((_text, index): TableCell =>
    index === 0
      ? {
          text: texts.join(SCORE_GAP),
          colSpan: texts.length,
          alignment: 'right',
          noWrap: true,
        }
      : {},
  );
}
