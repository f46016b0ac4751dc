import {
  MAX_CELL_LENGTH,
  MAX_GYMNAST_COUNT,
  MAX_TABLE_COLUMN_COUNT,
  MAX_TABLE_ROW_COUNT,
} from '@chalkmark/contract';
import type {Table} from '@chalkmark/start-list';

import {StartListFileError} from './StartListFileError';

/** Collects consecutive rows within the table limits, without trailing empty rows. */
export class TableBuilder {
  readonly table: Table = [];
  nextRowNumber = 1;
  private filledRowCount = 0;

  addRow(row: readonly string[]): void {
    const rowNumber = this.nextRowNumber++;
    const lastValueIndex = row.findLastIndex(cell => cell.trim() !== '');
    if (lastValueIndex < 0) {
      return;
    }
    if (
      rowNumber > MAX_TABLE_ROW_COUNT ||
      lastValueIndex >= MAX_TABLE_COLUMN_COUNT
    ) {
      throw this.filledRowCount > MAX_GYMNAST_COUNT
        ? new StartListFileError('TOO_MANY_ROWS')
        : new StartListFileError('SHEET_TOO_LARGE', {rowNumber});
    }
    while (this.table.length < rowNumber - 1) {
      this.table.push([]);
    }
    this.table.push(
      row
        .slice(0, MAX_TABLE_COLUMN_COUNT)
        .map(cell => cell.trim().slice(0, MAX_CELL_LENGTH)),
    );
    this.filledRowCount++;
  }
}
