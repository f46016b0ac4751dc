import {NAME_FIELDS, type ColumnField, type ColumnMapping} from './types';

/**
 * Maps `field` to `columnIndex`, or to no column if it is undefined. Two parts of a name never share a column, so they
 * swap. Other fields may, as when each club is a team.
 */
export function mapColumn(
  columns: ColumnMapping,
  field: ColumnField,
  columnIndex: number | undefined,
): ColumnMapping {
  const displacedField =
    columnIndex !== undefined && NAME_FIELDS.includes(field)
      ? NAME_FIELDS.find(nameField => columns[nameField] === columnIndex)
      : undefined;
  return {
    ...columns,
    ...(displacedField && {[displacedField]: columns[field]}),
    [field]: columnIndex,
  };
}
