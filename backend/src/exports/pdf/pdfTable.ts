import type {Gymnast} from '@chalkmark/contract';
import type {Language} from '@chalkmark/terms';
import {sumBy} from 'es-toolkit';
import type {
  Content,
  CustomTableLayout,
  Style,
  TableCell,
} from 'pdfmake/interfaces';
import type {ExportContext} from '../exportJob';
import {createGymnastColumns} from '../tables/commonColumns';
import {formatCell, type Column} from '../tables/table';
import {PACKED_SCORE_WIDTH, packScores} from './packedScores';
import {COLORS} from './theme';

const CELL_PADDING = 3;
const ROW_PADDING = 2.25;
const RULE_WIDTH = 0.5;
const HEADER_ROW_COUNT = 2;

export const SLIP_PADDING = 12;

export interface PdfColumn<Item> extends Column<Item> {
  /** Columns without a width share the remaining space. Columns of `PACKED_SCORE_WIDTH` must be adjacent. */
  width?: number;
  isBold?: boolean;
  /** Drawn under the title. */
  renderSubtitle?(): Content;
  /** Replaces the cell's formatted `text` with several lines. */
  renderLines?(item: Item, text: string): Content[];
}

interface PdfTable<Item> {
  /** Repeats on every page, with the column titles. */
  heading: Content;
  width: number;
  columns: PdfColumn<Item>[];
  items: readonly Item[];
}

const TABLE_LAYOUT: CustomTableLayout = {
  vLineWidth: () => 0,
  hLineWidth: index => (index === HEADER_ROW_COUNT ? 2 * RULE_WIDTH : 0),
  paddingTop: () => ROW_PADDING,
  paddingBottom: () => ROW_PADDING,
  paddingLeft: () => CELL_PADDING,
  paddingRight: () => CELL_PADDING,
};

/** Dashed lines to cut along. */
export const SLIP_LAYOUT: CustomTableLayout = {
  hLineWidth: () => 0.5,
  vLineWidth: () => 0.5,
  hLineStyle: () => ({dash: {length: 3}}),
  vLineStyle: () => ({dash: {length: 3}}),
  paddingLeft: () => SLIP_PADDING,
  paddingRight: () => SLIP_PADDING,
  paddingTop: () => SLIP_PADDING,
  paddingBottom: () => SLIP_PADDING,
};

export function createStartNoColumn(
  context: ExportContext,
): PdfColumn<{gymnast: Gymnast}> {
  return {
    ...createGymnastColumns(context).startNo,
    title: context.terms.columns.startNumberShort,
    width: 28,
  };
}

function getAlignment<Item>({type}: PdfColumn<Item>): Style['alignment'] {
  return type === 'text' ? 'left' : 'right';
}

/** Gives every column a fixed width, because pdfmake widens a flexible column past the page to fit a long word. */
function computeWidths<Item>({width, columns}: PdfTable<Item>): number[] {
  const remainingWidth =
    width - sumBy(columns, column => (column.width ?? 0) + 2 * CELL_PADDING);
  const flexibleCount = columns.filter(column => !column.width).length;
  return columns.map(column => column.width ?? remainingWidth / flexibleCount);
}

/** Draws a line above a whole row from its first cell. The table's own lines cost one drawing operation per cell. */
function createRowRule(width: number): Content {
  return {
    relativePosition: {x: -CELL_PADDING, y: RULE_WIDTH / 2 - ROW_PADDING},
    canvas: [
      {
        type: 'line',
        x1: 0,
        y1: 0,
        x2: width,
        y2: 0,
        lineWidth: RULE_WIDTH,
        lineColor: COLORS.rule,
      },
    ],
  };
}

function createRow<Item>(
  {width, columns}: PdfTable<Item>,
  item: Item,
  language: Language,
): TableCell[] {
  const getText = (column: PdfColumn<Item>): string =>
    formatCell(column.getCell(item), column, language);
  const [firstCell = '', ...otherCells] = columns.map((column): Content => {
    const text = getText(column);
    const alignment = getAlignment(column);
    return column.renderLines
      ? {stack: column.renderLines(item, text), alignment}
      : {text, alignment, bold: column.isBold};
  });
  const cells: TableCell[] = [[createRowRule(width), firstCell], ...otherCells];

  const isPackable = (column: PdfColumn<Item>): boolean =>
    column.width === PACKED_SCORE_WIDTH;
  const packedCells = packScores(columns.filter(isPackable).map(getText));
  cells.splice(
    columns.findIndex(isPackable),
    packedCells.length,
    ...packedCells,
  );
  return cells;
}

export function createPdfTable<Item>(
  {language}: ExportContext,
  table: PdfTable<Item>,
): Content {
  const {heading, columns, items} = table;
  const headingRow = columns.map((_column, index): TableCell =>
    index === 0 ? {stack: [heading], colSpan: columns.length} : {},
  );
  const titleRow = columns.map((column): TableCell => ({
    stack: [
      {text: column.title, bold: true, fontSize: 8},
      column.renderSubtitle?.() ?? [],
    ],
    alignment: getAlignment(column),
  }));
  const rows = items.map(item => createRow(table, item, language));
  return {
    layout: TABLE_LAYOUT,
    marginBottom: 6,
    table: {
      headerRows: HEADER_ROW_COUNT,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      widths: computeWidths(table),
      body: [headingRow, titleRow, ...rows],
    },
  };
}
