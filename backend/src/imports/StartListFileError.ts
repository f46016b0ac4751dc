import {
  MAX_FILE_BYTES,
  MAX_GYMNAST_COUNT,
  MAX_TABLE_COLUMN_COUNT,
  MAX_TABLE_ROW_COUNT,
  MAX_UNPACKED_BYTES,
} from '@chalkmark/contract';

const MESSAGES = {
  FILE_EMPTY: 'The file has no gymnast rows.',
  FILE_NOT_UTF8:
    'The file is not UTF-8 text. Save it as "CSV UTF-8", or import the .xlsx workbook.',
  FILE_TOO_LARGE: `The file is larger than ${MAX_FILE_BYTES} bytes.`,
  FILE_TYPE_UNSUPPORTED:
    'The file is neither CSV nor an .xlsx workbook without a password. Save it as one of them.',
  FILE_UNREADABLE:
    'The workbook is corrupt. Open it in a spreadsheet application and save it again.',
  QUOTE_UNMATCHED:
    'A cell starts with a quotation mark but does not end with one.',
  SHEET_TOO_LARGE: `The sheet has a value beyond row ${MAX_TABLE_ROW_COUNT} or column ${MAX_TABLE_COLUMN_COUNT}.`,
  TOO_MANY_ROWS: `The list has more than ${MAX_GYMNAST_COUNT} gymnast rows.`,
  WORKBOOK_TOO_LARGE: `The workbook unpacks to more than ${MAX_UNPACKED_BYTES} bytes, or has too many sheets or cells. Copy the list into a new workbook.`,
};

type StartListFileErrorCode = keyof typeof MESSAGES;

interface StartListFileErrorOptions extends ErrorOptions {
  rowNumber?: number;
}

/** The rejection of a whole file, as opposed to an error in one of its rows. */
export class StartListFileError extends Error {
  override readonly name = 'StartListFileError';
  readonly code: StartListFileErrorCode;
  readonly rowNumber: number | undefined;

  constructor(
    code: StartListFileErrorCode,
    {rowNumber, ...options}: StartListFileErrorOptions = {},
  ) {
    super(
      rowNumber ? `Row ${rowNumber}: ${MESSAGES[code]}` : MESSAGES[code],
      options,
    );
    this.code = code;
    this.rowNumber = rowNumber;
  }
}
