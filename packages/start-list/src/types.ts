/** Cell texts by row. The row at index 0 is the spreadsheet's row 1. */
export type Table = string[][];

export const COLUMN_FIELDS = [
  'startNo',
  'fullName',
  'firstName',
  'lastNamePrefix',
  'lastName',
  'secondLastName',
  'club',
  'category',
  'birthYear',
  'round',
  'squad',
  'team',
] as const;

export type ColumnField = (typeof COLUMN_FIELDS)[number];

export const NAME_FIELDS: readonly ColumnField[] = [
  'fullName',
  'firstName',
  'lastNamePrefix',
  'lastName',
  'secondLastName',
];

/** The fields whose value names a record that gymnasts share. */
export const GROUP_FIELDS = ['category', 'round', 'squad', 'team'] as const;

export type GroupField = (typeof GROUP_FIELDS)[number];

/** The zero-based column index of each mapped field. */
export type ColumnMapping = Partial<Record<ColumnField, number>>;

/** How the `fullName` column is split. */
export interface NameFormat {
  nameOrder: 'firstLast' | 'lastFirst';
  hasTwoSurnames: boolean;
}

/** Everything that is guessed first and that the user can then change. */
export interface ImportOptions extends NameFormat {
  /** Null if the table has no header row. */
  headerRowNumber: number | null;
  columns: ColumnMapping;
  /** Whether a row without a start number gets a free one, or is an error. */
  canAssignStartNumbers: boolean;
  /** The field that takes the nearest title row above, if its cell is empty. */
  titleRowField: GroupField | null;
  /** The category of rows without one. If empty, those rows are errors. */
  defaultCategory: string;
}

export interface ImportContext {
  /** Decides the century of two-digit birth years. */
  currentYear: number;
  existingStartNumbers?: readonly number[];
}

export interface DataRow {
  rowNumber: number;
  /** Normalised cells, in the column order of the first header. */
  cells: string[];
  /** The nearest title row above, or an empty string. */
  groupTitle: string;
}

export type SkipReason =
  'empty' | 'title' | 'repeatedHeader' | 'separatorHint' | 'total';

export interface SkippedRow {
  rowNumber: number;
  reason: SkipReason;
  text: string;
}

export type RowErrorCause =
  | 'VALUE_MISSING'
  | 'TEXT_TOO_LONG'
  | 'CONTROL_CHARACTER'
  | 'TEXT_GARBLED'
  | 'FORMULA_ERROR'
  | 'EXTRA_CELL'
  | 'BIRTH_YEAR_INVALID'
  | 'START_NO_INVALID'
  | 'START_NO_DUPLICATE'
  | 'START_NO_TAKEN';

export interface RowError {
  rowNumber: number;
  /** Null if the value does not come from a column. */
  columnIndex: number | null;
  /** Null for EXTRA_CELL. */
  field: ColumnField | null;
  value: string;
  cause: RowErrorCause;
  /** For START_NO_DUPLICATE, the row that keeps the number. */
  firstRowNumber?: number;
}

export interface ImportedGymnast {
  rowNumber: number;
  startNo: number;
  isStartNoAssigned: boolean;
  firstName: string;
  lastName: string;
  clubName: string;
  birthYear: number | null;
  category: string;
  round: string | null;
  squad: string | null;
  team: string | null;
}

export interface ParsedStartList {
  /** The valid rows in file order, which is the start order. */
  gymnasts: ImportedGymnast[];
  /** In row order. A row can have several errors. */
  errors: RowError[];
  invalidRowCount: number;
  skippedRows: SkippedRow[];
  skippedCounts: Partial<Record<SkipReason, number>>;
}
