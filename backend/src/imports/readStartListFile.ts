import {
  MAX_FILE_BYTES,
  MAX_GYMNAST_COUNT,
  type StartListSheet,
  type StartListSheets,
} from '@chalkmark/contract';
import {
  classifyRows,
  findHeaderRowNumber,
  findKnownHeader,
  type Table,
} from '@chalkmark/start-list';
import {orderBy} from 'es-toolkit';

import {readDelimitedText} from './readDelimitedText';
import {readWorkbook, type WorkbookSheet} from './readWorkbook';
import {StartListFileError} from './StartListFileError';
import {TableBuilder} from './TableBuilder';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const PDF_SIGNATURE = [0x25, 0x50, 0x44, 0x46];
/** The container of .xls files and of password-protected .xlsx files. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch (cause) {
    throw new StartListFileError('FILE_NOT_UTF8', {cause});
  }
}

function createSheet(name: string | null, table: Table): StartListSheet {
  const {dataRows} = classifyRows(table, findHeaderRowNumber(table));
  if (dataRows.length === 0) {
    throw new StartListFileError('FILE_EMPTY');
  }
  if (dataRows.length > MAX_GYMNAST_COUNT) {
    throw new StartListFileError('TOO_MANY_ROWS');
  }
  return {name, table, gymnastRowCount: dataRows.length};
}

function convertSheet({
  name,
  rows,
}: WorkbookSheet): StartListSheet | StartListFileError {
  try {
    const builder = new TableBuilder();
    rows.forEach(row => builder.addRow(row));
    return createSheet(name, builder.table);
  } catch (error) {
    if (error instanceof StartListFileError) {
      return error;
    }
    throw error;
  }
}

/**
 * The start list is the first non-empty sheet with the most known titles. If
 * it exceeds a limit the file is rejected, and no other sheet takes its place.
 */
function chooseSheets(sheets: WorkbookSheet[]): StartListSheets {
  const scoredSheets = sheets.map(sheet => ({
    ...sheet,
    headerScore: findKnownHeader(sheet.rows)?.score ?? 0,
  }));
  const [best, ...others] = orderBy(scoredSheets, ['headerScore'], ['desc'])
    .map(convertSheet)
    .filter(result => 'table' in result || result.code !== 'FILE_EMPTY');
  if (!best) {
    throw new StartListFileError('FILE_EMPTY');
  }
  if (best instanceof StartListFileError) {
    throw best;
  }
  return [best, ...others.filter(result => 'table' in result)];
}

/** Reads CSV or XLSX, told apart by content. Rejects with StartListFileError. */
export async function readStartListFile(
  bytes: Uint8Array,
): Promise<StartListSheets> {
  if (bytes.length > MAX_FILE_BYTES) {
    throw new StartListFileError('FILE_TOO_LARGE');
  }
  if (
    hasSignature(bytes, COMPOUND_FILE_SIGNATURE) ||
    hasSignature(bytes, PDF_SIGNATURE)
  ) {
    throw new StartListFileError('FILE_TYPE_UNSUPPORTED');
  }
  if (hasSignature(bytes, ZIP_SIGNATURE)) {
    return chooseSheets(await readWorkbook(bytes));
  }
  return [createSheet(null, readDelimitedText(decodeUtf8(bytes)))];
}

/** Reads rows pasted from a spreadsheet. Rejects with StartListFileError. */
export function readStartListText(text: string): Promise<StartListSheets> {
  return readStartListFile(Buffer.from(text));
}
