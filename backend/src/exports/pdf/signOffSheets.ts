import {
  areResultsFinal,
  listScopeCategories,
  type Category,
  type Gymnast,
  type RoutineScore,
} from '@chalkmark/contract';
import {
  FIELDS,
  formatRoutineKey,
  type Field,
  type Panel,
} from '@chalkmark/scoring';
import {formatActor, formatScore, joinDetails} from '@chalkmark/terms';
import {difference, groupBy, keyBy, range, sortBy, uniq} from 'es-toolkit';
import type {Content} from 'pdfmake/interfaces';
import type {ExportContext} from '../exportJob';
import {getApparatusName, getRoutineTotal} from '../labels';
import type {MarkRow} from '../loadExportData';
import {createGymnastColumns} from '../tables/commonColumns';
import {createColumn} from '../tables/table';
import {PACKED_SCORE_WIDTH} from './packedScores';
import {
  createDocument,
  createResultHeading,
  createSignatureBlock,
} from './pageLayout';
import {createPdfTable, createStartNoColumn, type PdfColumn} from './pdfTable';
import {CONTENT_WIDTHS} from './theme';
import type {PdfDocument} from './writePdf';

interface RoutineLine {
  gymnast: Gymnast;
  attempt: number;
  routine: RoutineScore | undefined;
  marks: MarkRow[];
}

function formatMarkCell(
  {language}: ExportContext,
  mark: MarkRow | undefined,
): string {
  if (!mark) {
    return '';
  }
  const text = formatScore(mark.value, language);
  if (mark.state === 'unlocked') {
    return `(${text})`;
  }
  return mark.accessPassId ? text : `*${text}`;
}

function listColumns(
  context: ExportContext,
  panel: Panel,
  fields: Field[],
): PdfColumn<RoutineLine>[] {
  const {columns} = context.terms;
  const {name} = createGymnastColumns(context);
  return [
    createStartNoColumn(context),
    panel.attemptCount > 1
      ? {
          ...name,
          renderLines: ({attempt}, text) => [
            joinDetails(text, `${columns.attempt}\u00A0${attempt}`),
          ],
        }
      : name,
    ...fields.map(field => ({
      ...createColumn<RoutineLine>(field, 'score', ({marks}) =>
        formatMarkCell(
          context,
          marks.find(mark => mark.field === field),
        ),
      ),
      width: PACKED_SCORE_WIDTH,
    })),
    {
      ...createColumn<RoutineLine>(columns.eScore, 'score', ({routine}) =>
        routine?.isUnderReview ? null : routine?.score?.eScore,
      ),
      width: PACKED_SCORE_WIDTH,
    },
    {
      ...createColumn<RoutineLine>(
        columns.total,
        'score',
        ({routine, gymnast}) => getRoutineTotal(context, routine, gymnast),
      ),
      width: 38,
      isBold: true,
    },
  ];
}

/** Lists each judge who sent one of `marks`, each field that no judge sent, and the panel head. */
function listSigners(
  {language, terms}: ExportContext,
  panel: Panel,
  marks: MarkRow[],
): string[] {
  const judgeMarks = FIELDS.flatMap(field =>
    marks.filter(mark => mark.field === field && mark.accessPassId),
  );
  const listFields = (items: MarkRow[]): Field[] =>
    uniq(items.map(mark => mark.field));
  const marksByPassId = groupBy(judgeMarks, mark => mark.accessPassId ?? '');
  const hasPanelHead = judgeMarks.some(({actor}) => actor.role === 'panelHead');
  return [
    ...Object.values(marksByPassId).map(passMarks =>
      joinDetails(
        listFields(passMarks).join(' '),
        formatActor(passMarks[0]?.actor ?? null, language),
      ),
    ),
    ...difference(panel.fields, listFields(judgeMarks)).map(field =>
      joinDetails(field, terms.roles.judge),
    ),
    ...(hasPanelHead ? [] : [terms.roles.panelHead]),
  ];
}

function renderSheet(
  context: ExportContext,
  category: Category,
  panel: Panel,
  lines: RoutineLine[],
): Content[] {
  const {apparatusId} = panel;
  const marks = lines.flatMap(line => line.marks);
  // A panel may have lost a judge whose earlier marks still count.
  const fields = FIELDS.filter(
    field =>
      panel.fields.includes(field) || marks.some(mark => mark.field === field),
  );
  const heading = joinDetails(
    category.name,
    getApparatusName(context, apparatusId),
  );
  const isFinal = areResultsFinal(
    context.program.competition.status,
    [category],
    lines.some(line => line.routine?.isUnderReview),
  );
  const width = CONTENT_WIDTHS.portrait;
  return [
    createPdfTable(context, {
      heading: createResultHeading(context, heading, isFinal, width),
      width,
      columns: listColumns(context, panel, fields),
      items: lines,
    }),
    createSignatureBlock(
      heading,
      [context.texts.signOffLegend],
      listSigners(context, panel, marks),
    ),
  ];
}

/** Builds one sheet for each category on each apparatus. */
export function buildSignOffSheets(
  context: ExportContext,
  scores: RoutineScore[],
  marks: MarkRow[],
): PdfDocument {
  const {program, scope, texts} = context;
  const gymnastsByCategoryId = groupBy(
    sortBy(program.gymnasts, ['startNo']),
    gymnast => gymnast.categoryId,
  );
  const scoresByKey = keyBy(scores, formatRoutineKey);
  const marksByKey = groupBy(
    marks.filter(mark => !mark.supersedeCause),
    formatRoutineKey,
  );

  function listLines(
    category: Category,
    {apparatusId, attemptCount}: Panel,
  ): RoutineLine[] {
    return (gymnastsByCategoryId[category.id] ?? []).flatMap(gymnast =>
      range(1, attemptCount + 1).map(attempt => {
        const key = formatRoutineKey({
          gymnastId: gymnast.id,
          apparatusId,
          attempt,
        });
        return {
          gymnast,
          attempt,
          routine: scoresByKey[key],
          marks: marksByKey[key] ?? [],
        };
      }),
    );
  }

  const sheets = listScopeCategories(program, scope).flatMap(category =>
    category.panels.map(panel =>
      renderSheet(context, category, panel, listLines(category, panel)),
    ),
  );
  return createDocument(context, texts.titles.signOffSheet, 'portrait', sheets);
}
