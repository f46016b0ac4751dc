import type {FileContent, SpreadsheetFormat} from '@chalkmark/contract';
import {DECIMAL_SEPARATORS, type Language} from '@chalkmark/terms';
import {clamp} from 'es-toolkit';
import Papa from 'papaparse';
import writeXlsxFile, {type Cell as XlsxCell} from 'write-excel-file/node';
import type {ExportContext} from './exportJob';
import {buildFileName, type FileLabel} from './fileName';
import {
  formatCell,
  type Cell,
  type ColumnFormat,
  type Table,
} from './tables/table';

const MIME_TYPES: Record<SpreadsheetFormat, string> = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

// The default pattern of papaparse misses a formula that contains a Unicode line separator.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const MIN_COLUMN_WIDTH = 8;
const MAX_COLUMN_WIDTH = 60;

function writeCsv({columns, rows}: Table, language: Language): Uint8Array {
  const text = Papa.unparse(
    [
      columns.map(column => column.title),
      ...rows.map(row =>
        columns.map((column, index) =>
          formatCell(row[index], column, language),
        ),
      ),
    ],
    {
      // Excel splits at semicolons wherever the comma is the decimal separator.
      delimiter: DECIMAL_SEPARATORS[language] === ',' ? ';' : ',',
      escapeFormulae: FORMULA_PATTERN,
    },
  );
  return new TextEncoder().encode(`${Papa.BYTE_ORDER_MARK}${text}\r\n`);
}

function toXlsxCell(cell: Cell, {type}: ColumnFormat): XlsxCell {
  if (typeof cell === 'number') {
    return type === 'score' ? {value: cell / 1000, format: '0.000'} : cell;
  }
  if (!cell) {
    return null;
  }
  if (type === 'time') {
    // A workbook has no time zones: it shows the UTC fields of a date.
    return {
      value: new Date(`${cell.replace(' ', 'T')}Z`),
      format: 'yyyy-mm-dd hh:mm:ss',
    };
  }
  return type === 'text' ? cell : {value: cell, align: 'right'};
}

/** Returns each column's width in characters. */
function measureColumns({columns, rows}: Table): {width: number}[] {
  return columns.map(({title}, index) => {
    const maxLength = rows.reduce(
      (length, row) => Math.max(length, String(row[index] ?? '').length),
      title.length,
    );
    return {width: clamp(maxLength + 2, MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH)};
  });
}

function writeXlsx(tables: Table[]): Promise<Uint8Array> {
  return writeXlsxFile(
    tables.map(table => ({
      sheet: table.name,
      stickyRowsCount: 1,
      orientation: 'landscape' as const,
      columns: measureColumns(table),
      data: [
        table.columns.map(({title, type}): XlsxCell => ({
          value: title,
          fontWeight: 'bold',
          align: type === 'text' ? 'left' : 'right',
        })),
        ...table.rows.map(row =>
          table.columns.map((column, index) => toXlsxCell(row[index], column)),
        ),
      ],
    })),
  ).toBuffer();
}

/** Writes one sheet per table. A CSV file holds only the first table. Returns null if there is none. */
export async function writeSpreadsheet(
  context: ExportContext,
  label: FileLabel,
  tables: Table[],
  format: SpreadsheetFormat = 'csv',
): Promise<FileContent | null> {
  const [firstTable] = tables;
  if (!firstTable) {
    return null;
  }
  context.reportProgress('layout', 1);
  return {
    name: buildFileName(context, label, format),
    mimeType: MIME_TYPES[format],
    bytes:
      format === 'csv'
        ? writeCsv(firstTable, context.language)
        : await writeXlsx(tables),
  };
}
