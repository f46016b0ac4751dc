import {gymnastDetailsSchema, nameSchema} from '@chalkmark/contract';
import {compact, uniqBy} from 'es-toolkit';
import * as z from 'zod';

import {parseBirthYear, parseStartNumber} from './cellNumbers';
import {normalizeCell} from './cellText';
import {getMappedCell} from './guessColumns';
import {splitName, type PersonName} from './splitName';
import {removeTitleLabel} from './titleRows';
import {
  COLUMN_FIELDS,
  type ColumnField,
  type DataRow,
  type GroupField,
  type ImportOptions,
  type RowError,
  type RowErrorCause,
} from './types';

const rowSchema = z.object({
  startNo: gymnastDetailsSchema.shape.startNo.nullable(),
  firstName: gymnastDetailsSchema.shape.firstName,
  lastName: gymnastDetailsSchema.shape.lastName,
  club: gymnastDetailsSchema.shape.clubName,
  birthYear: gymnastDetailsSchema.shape.birthYear,
  category: nameSchema,
  round: nameSchema.nullable(),
  squad: nameSchema.nullable(),
  team: nameSchema.nullable(),
});
const numberedRowSchema = rowSchema.extend({
  startNo: gymnastDetailsSchema.shape.startNo,
});
const rowFieldSchema = rowSchema.keyof();

export type RowValues = z.infer<typeof rowSchema>;
export type RowTextValues = Omit<RowValues, 'startNo' | 'birthYear'>;

interface ParsedRow {
  values: RowValues;
  /** `values` is valid only if this is empty. */
  errors: RowError[];
}

/** Such as #N/A, #REF! and #NAME?, in any language of the spreadsheet. */
const FORMULA_ERROR = /^#([^\s!?]+[!?]|N\/[ABD]|NV|NENÍ_K_DISPOZICI|#+)$/;

/** The replacement character, or UTF-8 that was once read as Windows-1252 or -1250. */
const GARBLED_TEXT = /\ufffd|[ÃĂÅĹ][\u00a1-\u00bf™ˇ]|Ä[›Ť]/;

function readName(cells: string[], options: ImportOptions): PersonName {
  const getCell = (field: ColumnField): string =>
    getMappedCell(cells, options.columns, field);
  const split = splitName(getCell('fullName'), options);
  const surname = getCell('lastName') || split.lastName;
  const surnameParts = [
    getCell('lastNamePrefix'),
    surname,
    getCell('secondLastName'),
  ];
  return {
    firstName: getCell('firstName') || split.firstName,
    lastName: surname && compact(surnameParts).join(' '),
  };
}

export function readTextValues(
  {cells, groupTitle}: DataRow,
  options: ImportOptions,
): RowTextValues {
  const getCell = (field: ColumnField): string =>
    getMappedCell(cells, options.columns, field);
  const getGroupName = (field: GroupField): string =>
    getCell(field) ||
    (field === options.titleRowField ? removeTitleLabel(groupTitle) : '');
  return {
    ...readName(cells, options),
    club: getCell('club'),
    category:
      getGroupName('category') || normalizeCell(options.defaultCategory),
    round: getGroupName('round') || null,
    squad: getGroupName('squad') || null,
    team: getGroupName('team') || null,
  };
}

export function createRowError(
  {rowNumber, cells}: DataRow,
  {columns}: ImportOptions,
  field: ColumnField,
  cause: RowErrorCause,
): RowError {
  const isSplitName =
    (field === 'firstName' || field === 'lastName') &&
    columns[field] === undefined;
  const sourceField = isSplitName ? 'fullName' : field;
  return {
    rowNumber,
    columnIndex: columns[sourceField] ?? null,
    field: sourceField,
    value: getMappedCell(cells, columns, sourceField),
    cause,
  };
}

function findCorruptCells(row: DataRow, options: ImportOptions): RowError[] {
  return COLUMN_FIELDS.flatMap(field => {
    const cell = getMappedCell(row.cells, options.columns, field);
    if (FORMULA_ERROR.test(cell)) {
      return [createRowError(row, options, field, 'FORMULA_ERROR')];
    }
    return GARBLED_TEXT.test(cell)
      ? [createRowError(row, options, field, 'TEXT_GARBLED')]
      : [];
  });
}

function getIssueCause(
  issue: z.core.$ZodIssue,
  field: keyof RowValues,
  values: RowValues,
): RowErrorCause {
  if (values[field] === null || values[field] === '') {
    return 'VALUE_MISSING';
  }
  if (field === 'startNo') {
    return 'START_NO_INVALID';
  }
  if (field === 'birthYear') {
    return 'BIRTH_YEAR_INVALID';
  }
  return issue.code === 'too_big' ? 'TEXT_TOO_LONG' : 'CONTROL_CHARACTER';
}

export function parseRow(
  row: DataRow,
  options: ImportOptions,
  currentYear: number,
): ParsedRow {
  const values = {
    ...readTextValues(row, options),
    startNo: parseStartNumber(
      getMappedCell(row.cells, options.columns, 'startNo'),
    ),
    birthYear: parseBirthYear(
      getMappedCell(row.cells, options.columns, 'birthYear'),
      currentYear,
    ),
  };
  const schema = options.canAssignStartNumbers ? rowSchema : numberedRowSchema;
  const issues = schema.safeParse(values).error?.issues ?? [];
  const schemaErrors = issues.map(issue => {
    const field = rowFieldSchema.parse(issue.path[0]);
    return createRowError(
      row,
      options,
      field,
      getIssueCause(issue, field, values),
    );
  });
  const errors = [...findCorruptCells(row, options), ...schemaErrors];
  return {values, errors: uniqBy(errors, error => error.field)};
}
