import {formatScore, type Language} from '@chalkmark/terms';

/** A number is thousandths in a `score` column. A string is printed as it is in any column. */
export type Cell = string | number | null | undefined;

export interface ColumnFormat {
  title: string;
  /** A `time` cell is a local time, `YYYY-MM-DD HH:mm:ss`. */
  type: 'text' | 'integer' | 'score' | 'time';
}

export interface Column<Item> extends ColumnFormat {
  getCell(item: Item): Cell;
}

export interface Table {
  name: string;
  columns: ColumnFormat[];
  rows: Cell[][];
}

export function createColumn<Item>(
  title: string,
  type: ColumnFormat['type'],
  getCell: (item: Item) => Cell,
): Column<Item> {
  return {title, type, getCell};
}

export function createTable<Item>(
  name: string,
  items: readonly Item[],
  columns: Column<NoInfer<Item>>[],
): Table {
  return {
    name,
    columns,
    rows: items.map(item => columns.map(column => column.getCell(item))),
  };
}

export function formatCell(
  cell: Cell,
  {type}: ColumnFormat,
  language: Language,
): string {
  return type === 'score' && typeof cell === 'number'
    ? formatScore(cell, language)
    : String(cell ?? '');
}

/** Returns a function that gives the `time` cell of an instant. The time zone plugin of dayjs is too slow for 72,000 rows. */
export function createTimeFormatter(
  timeZone: string,
): (instant: Date | string) => string {
  // The Swedish locale writes dates in the ISO order.
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  return instant => format.format(new Date(instant));
}
