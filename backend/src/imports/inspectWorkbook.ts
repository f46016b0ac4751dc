/// <reference path="./saxen.d.ts" />
import {Parser} from 'saxen';

import {StartListFileError} from './StartListFileError';

const MAX_SHEET_COUNT = 100;
const MAX_GRID_ROW_COUNT = 65_536;
export const MAX_GRID_CELL_COUNT = 2_000_000;

type Attributes = Partial<Record<string, string>>;

function removeNamespacePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Uses the same XML parser as read-excel-file, so both see the same elements. */
export function visitElements(
  xml: Buffer,
  visit: (name: string, attributes: Attributes) => void,
): void {
  const parser = new Parser();
  parser.on('openTag', (name, getAttributes, decodeEntities) => {
    const attributes = getAttributes();
    for (const key of Object.keys(attributes)) {
      attributes[removeNamespacePrefix(key)] = decodeEntities(
        attributes[key] ?? '',
      );
    }
    visit(removeNamespacePrefix(name), attributes);
  });
  parser.parse(xml.toString());
}

export function parseCellAddress(address = ''): {
  rowNumber: number;
  columnNumber: number;
} {
  const [, letters, digits] = /^([A-Z]+)(\d+)$/.exec(address) ?? [];
  if (!letters) {
    throw new StartListFileError('FILE_UNREADABLE');
  }
  return {
    rowNumber: Number(digits),
    columnNumber: [...letters].reduce(
      (number, letter) => number * 26 + letter.charCodeAt(0) - 64,
      0,
    ),
  };
}

/** The cells from A1 to the last row and the last column with a value. */
function countGridCells(xml: Buffer): number {
  let isSheet = false;
  let rowCount = 0;
  let cellColumnNumber = 0;
  let filledColumnCount = 1;
  visitElements(xml, (name, attributes) => {
    isSheet ||= name === 'sheetData';
    if (!isSheet) {
      return;
    }
    if (name === 'row') {
      rowCount = Math.max(rowCount + 1, Number(attributes.r) || 0);
    } else if (name === 'c') {
      const {rowNumber, columnNumber} = parseCellAddress(attributes.r);
      rowCount = Math.max(rowCount, rowNumber);
      cellColumnNumber = columnNumber;
    } else if (name === 'v' || name === 'is') {
      filledColumnCount = Math.max(filledColumnCount, cellColumnNumber);
    }
  });
  if (rowCount > MAX_GRID_ROW_COUNT) {
    throw new StartListFileError('WORKBOOK_TOO_LARGE');
  }
  return rowCount * filledColumnCount;
}

/**
 * read-excel-file allocates every cell up to the furthest value, so one value
 * at XFD1048576 in a file of 1 kB would exhaust the memory.
 */
export function assertGridSize(xmlEntries: Iterable<Buffer>): void {
  let cellCount = 0;
  for (const xml of xmlEntries) {
    cellCount += xml.includes('sheetData') ? countGridCells(xml) : 0;
    if (!Number.isFinite(cellCount) || cellCount > MAX_GRID_CELL_COUNT) {
      throw new StartListFileError('WORKBOOK_TOO_LARGE');
    }
  }
}

/** Formatting whole columns leaves empty rows, as far down as row 1,048,576. */
export function removeTrailingEmptyRows(xml: Buffer): Buffer {
  const endOffset = xml.lastIndexOf('</sheetData>');
  // Matches the value tags <v> and <is> with any namespace prefix.
  const lastValueOffset = Math.max(
    xml.lastIndexOf('v>', endOffset),
    xml.lastIndexOf('is>', endOffset),
  );
  const lastKeptTag = lastValueOffset < 0 ? '<sheetData>' : '</row>';
  const tagOffset = xml.indexOf(lastKeptTag, Math.max(lastValueOffset, 0));
  if (tagOffset < 0 || endOffset < tagOffset) {
    return xml;
  }
  return Buffer.concat([
    xml.subarray(0, tagOffset + lastKeptTag.length),
    xml.subarray(endOffset),
  ]);
}

/** The one-based positions of the sheets that the user can see. */
export function listVisibleSheetNumbers(workbookXml: Buffer): number[] {
  const sheetNumbers: number[] = [];
  let sheetCount = 0;
  visitElements(workbookXml, (name, {state = 'visible'}) => {
    if (name !== 'sheet') {
      return;
    }
    if (++sheetCount > MAX_SHEET_COUNT) {
      throw new StartListFileError('WORKBOOK_TOO_LARGE');
    }
    if (state === 'visible') {
      sheetNumbers.push(sheetCount);
    }
  });
  return sheetNumbers;
}
