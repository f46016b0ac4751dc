export const startListErrors = {
  START_NO_TAKEN: 'Start number %{startNo} already belongs to another gymnast.',
  IMPORT_HAS_MARKS:
    'Gymnasts from this import already have marks, so it can no longer be undone.',
  FILE_EMPTY:
    'No gymnasts were found. The list needs a row of column titles with one gymnast per row below it.',
  FILE_NOT_UTF8:
    'This file is not UTF-8, so names could be garbled. Save it as “CSV UTF-8”, or import the workbook (.xlsx).',
  FILE_TYPE_UNSUPPORTED:
    'This type of file cannot be read. Save the list as an .xlsx workbook without a password, or as “CSV UTF-8”.',
  FILE_UNREADABLE:
    'This file could not be read. Open it in your spreadsheet app and save it again.',
  QUOTE_UNMATCHED:
    'In row %{rowNumber}, a cell starts with a quotation mark but does not end with one. Correct it and try again.',
  FILE_TOO_LARGE:
    'This file is larger than 5 MB. Copy only the start list into a new file.',
  SHEET_TOO_LARGE:
    'This sheet has values beyond row 10,000 or column 200. Copy only the start list into a new file.',
  TOO_MANY_ROWS:
    'This list has more than 2,000 rows. A competition holds at most 2,000 gymnasts.',
  WORKBOOK_TOO_LARGE:
    'This workbook unpacks to more than 20 MB, or has too many sheets or cells. Copy only the start list into a new workbook.',
};
