import {listPersonalColumns, type Table} from '@chalkmark/start-list';
import {sumBy} from 'es-toolkit';
import path from 'node:path';

import {
  MAX_GRID_CELL_COUNT,
  parseCellAddress,
  visitElements,
} from './inspectWorkbook';
import {StartListFileError} from './StartListFileError';

/** The first column of a merged range. All indexes are zero-based and inclusive. */
interface MergedRange {
  columnIndex: number;
  firstRowIndex: number;
  lastRowIndex: number;
}

/** Maps each sheet's name to the path of its XML in the archive. */
export function mapSheetPaths(
  workbookXml: Buffer,
  relationshipsXml: Buffer,
): Map<string, string | undefined> {
  const pathsById = new Map<string | undefined, string>();
  visitElements(relationshipsXml, (_tagName, {Id, Target = ''}) => {
    pathsById.set(Id, path.posix.resolve('/xl', Target).slice(1));
  });
  const pathsBySheetName = new Map<string, string | undefined>();
  visitElements(workbookXml, (tagName, {name = '', id}) => {
    if (tagName === 'sheet') {
      pathsBySheetName.set(name, pathsById.get(id));
    }
  });
  return pathsBySheetName;
}

/** Lists the merged ranges that span several of the first `rowCount` rows. */
function listVerticalMerges(sheetXml: Buffer, rowCount: number): MergedRange[] {
  const ranges: MergedRange[] = [];
  visitElements(sheetXml, (tagName, {ref = ''}) => {
    if (tagName !== 'mergeCell') {
      return;
    }
    const [first, last] = ref.split(':').map(parseCellAddress);
    if (first && last) {
      ranges.push({
        columnIndex: first.columnNumber - 1,
        firstRowIndex: first.rowNumber - 1,
        lastRowIndex: Math.min(last.rowNumber, rowCount) - 1,
      });
    }
  });
  return ranges.filter(range => range.lastRowIndex > range.firstRowIndex);
}

/**
 * Copies each vertically merged cell, such as a club's, into the non-empty `rows` that it spans. Names and start
 * numbers are not copied, because a gymnast whose entry takes two rows is still one gymnast.
 */
export function fillMergedCells(rows: Table, sheetXml: Buffer): void {
  const personalColumns = listPersonalColumns(rows);
  const ranges = listVerticalMerges(sheetXml, rows.length).filter(
    range => !personalColumns.includes(range.columnIndex),
  );
  if (
    sumBy(ranges, range => range.lastRowIndex - range.firstRowIndex) >
    MAX_GRID_CELL_COUNT
  ) {
    throw new StartListFileError('WORKBOOK_TOO_LARGE');
  }
  // An entry form's unused rows hold only their number, and must stay empty.
  const isRowFilled = rows.map(row => row.some(cell => /[^\d.\s]/.test(cell)));
  for (const {columnIndex, firstRowIndex, lastRowIndex} of ranges) {
    const value = rows[firstRowIndex]?.[columnIndex];
    for (let index = firstRowIndex + 1; index <= lastRowIndex; index++) {
      const row = rows[index];
      if (value && row && isRowFilled[index]) {
        row[columnIndex] = value;
      }
    }
  }
}
