import {listScopeCategories} from '@chalkmark/contract';
import {listUsedFields, type Panel} from '@chalkmark/scoring';
import {groupBy, range} from 'es-toolkit';
import type {Content} from 'pdfmake/interfaces';
import type {ExportContext} from '../exportJob';
import {createBlankLine, createDocument} from './pageLayout';
import {SLIP_LAYOUT, SLIP_PADDING} from './pdfTable';
import {CONTENT_WIDTHS, STYLES} from './theme';
import type {PdfDocument} from './writePdf';

const COLUMN_COUNT = 2;
const ROW_COUNT = 4;
const SLIP_WIDTH =
  CONTENT_WIDTHS.portrait / COLUMN_COUNT - 2 * SLIP_PADDING - 1;
const SLIP_HEIGHT = 156;
const SHORT_LINE_WIDTH = 50;
const LINE_GAP = 10;

/** Draws short lines for `shortLabels`, and a line for `longLabel` in the remaining width. */
function renderBlankLines(shortLabels: string[], longLabel: string): Content {
  return {
    columns: [
      ...shortLabels.map(label => createBlankLine(label, SHORT_LINE_WIDTH)),
      createBlankLine(
        longLabel,
        SLIP_WIDTH - shortLabels.length * (SHORT_LINE_WIDTH + LINE_GAP),
      ),
    ],
    columnGap: LINE_GAP,
    marginTop: 24,
  };
}

function renderSlip(
  {terms: {columns}, texts}: ExportContext,
  apparatusName: string,
  panels: Panel[],
): Content {
  const fields = listUsedFields(panels);
  const hasAttempts = panels.some(panel => panel.attemptCount > 1);
  return [
    {text: apparatusName, ...STYLES.subheading},
    renderBlankLines([columns.startNumber], columns.name),
    {
      table: {
        widths: fields.map(() => '*'),
        heights: [10, 26],
        body: [
          fields.map(text => ({text, bold: true, alignment: 'center'})),
          fields.map(() => ''),
        ],
      },
      layout: {hLineWidth: () => 0.5, vLineWidth: () => 0.5},
      marginTop: 6,
    },
    renderBlankLines(
      hasAttempts ? [columns.attempt, columns.time] : [columns.time],
      texts.signature,
    ),
  ];
}

/** Builds one page of blank slips for each apparatus, with the fields that its panels use. */
export function buildScoreSlips(context: ExportContext): PdfDocument {
  const {program, scope, texts} = context;
  const panelsByApparatusId = groupBy(
    listScopeCategories(program, scope).flatMap(category => category.panels),
    panel => panel.apparatusId,
  );
  const pages = program.apparatus.flatMap(({id, name}): Content[][] => {
    const panels = panelsByApparatusId[id];
    if (!panels) {
      return [];
    }
    const widths = range(COLUMN_COUNT).map(() => SLIP_WIDTH);
    const body = range(ROW_COUNT).map(() =>
      widths.map(() => renderSlip(context, name, panels)),
    );
    return [
      [
        {
          layout: SLIP_LAYOUT,
          table: {widths, heights: SLIP_HEIGHT, dontBreakRows: true, body},
        },
      ],
    ];
  });
  return createDocument(context, texts.titles.scoreSlips, 'portrait', pages);
}
