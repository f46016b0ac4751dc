import {
  findKnownHeader,
  HEADER_SEARCH_ROW_COUNT,
  type Table,
} from '@chalkmark/start-list';
import {maxBy} from 'es-toolkit';
import Papa from 'papaparse';

import {StartListFileError} from './StartListFileError';
import {TableBuilder} from './TableBuilder';

/** On a tie the first wins, so a single column of "Last, First" stays whole. */
const DELIMITERS = ['\t', ';', ','] as const;

/** The number of characters from which the delimiter is chosen. */
const SAMPLE_LENGTH = 65_536;

/** Title rows mislead Papa Parse's own guess, so known column titles decide. */
function chooseDelimiter(text: string): string {
  const candidates = DELIMITERS.map(delimiter => {
    const {data} = Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    return {
      delimiter,
      headerScore: findKnownHeader(data)?.score ?? 0,
      splitRowCount: data.filter(row => row.length > 1).length,
    };
  });
  const hasKnownHeader = candidates.some(({headerScore}) => headerScore > 0);
  const best = maxBy(candidates, candidate =>
    hasKnownHeader ? candidate.headerScore : candidate.splitRowCount,
  );
  return best?.delimiter ?? DELIMITERS[0];
}

export function readDelimitedText(rawText: string): Table {
  const text = rawText.trimEnd().replace(/\r\n?/g, '\n');
  const delimiter = chooseDelimiter(text.slice(0, SAMPLE_LENGTH));
  // Papa Parse recognises an opening quote only directly after the delimiter.
  const spacesBeforeQuote = new RegExp(`${delimiter} +(?="[^"])`, 'g');
  const builder = new TableBuilder();
  Papa.parse<string[]>(text.replace(spacesBeforeQuote, delimiter), {
    delimiter,
    newline: '\n',
    step: ({data, errors}) => {
      if (errors.length > 0) {
        throw new StartListFileError('QUOTE_UNMATCHED', {
          rowNumber: builder.nextRowNumber,
        });
      }
      builder.addRow(data);
    },
  });
  return builder.table;
}
