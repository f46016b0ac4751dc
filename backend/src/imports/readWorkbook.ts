import {MAX_FILE_BYTES} from '@chalkmark/contract';
import {sumBy} from 'es-toolkit';
import {zipSync} from 'fflate';
import readXlsxFile, {type Row} from 'read-excel-file/node';

import {
  assertGridSize,
  listVisibleSheetNumbers,
  removeTrailingEmptyRows,
} from './inspectWorkbook';
import {fillMergedCells, mapSheetPaths} from './mergedCells';
import {StartListFileError} from './StartListFileError';
import {unpackWorkbook} from './unpackWorkbook';

export interface WorkbookSheet {
  name: string;
  rows: string[][];
}

/** Cells can share one long string, so their text can far exceed the XML. */
const MAX_TEXT_LENGTH = MAX_FILE_BYTES;

/** Spreadsheets store a time of day, such as a round's, as a date before 1900. */
function formatDate(date: Date): string {
  const isoText = date.toISOString();
  return date.getUTCFullYear() < 1900
    ? isoText.slice(11, 16)
    : isoText.slice(0, 10);
}

function formatCell(value: Row[number]): string {
  return value instanceof Date ? formatDate(value) : String(value ?? '');
}

async function parseVisibleSheets(
  archive: Uint8Array,
): Promise<WorkbookSheet[]> {
  const entries = unpackWorkbook(archive);
  const workbookXml = entries.get('xl/workbook.xml');
  if (!workbookXml) {
    throw new StartListFileError('FILE_TYPE_UNSUPPORTED');
  }
  const relationshipsXml = entries.get('xl/_rels/workbook.xml.rels');
  if (!relationshipsXml) {
    throw new StartListFileError('FILE_UNREADABLE');
  }
  const visibleSheetNumbers = listVisibleSheetNumbers(workbookXml);
  for (const [path, xml] of entries) {
    entries.set(path, removeTrailingEmptyRows(xml));
  }
  assertGridSize(entries.values());
  // The library gets a new archive, so it reads exactly the entries checked here.
  const checkedArchive = zipSync(Object.fromEntries(entries), {level: 0});
  const sheets = await readXlsxFile(Buffer.from(checkedArchive), {trim: false});
  const sheetPaths = mapSheetPaths(workbookXml, relationshipsXml);
  return sheets
    .filter((_, index) => visibleSheetNumbers.includes(index + 1))
    .map(({sheet: name, data = []}) => {
      const rows = data.map(row => row.map(formatCell));
      const sheetXml = entries.get(sheetPaths.get(name) ?? '');
      if (sheetXml?.includes('mergeCell')) {
        fillMergedCells(rows, sheetXml);
      }
      return {name, rows};
    });
}

export async function readWorkbook(
  archive: Uint8Array,
): Promise<WorkbookSheet[]> {
  try {
    const sheets = await parseVisibleSheets(archive);
    const textLength = sumBy(
      sheets.flatMap(({rows}) => rows),
      row => sumBy(row, cell => cell.length),
    );
    if (textLength > MAX_TEXT_LENGTH) {
      throw new StartListFileError('WORKBOOK_TOO_LARGE');
    }
    return sheets;
  } catch (error) {
    throw error instanceof StartListFileError
      ? error
      : new StartListFileError('FILE_UNREADABLE', {cause: error});
  }
}
