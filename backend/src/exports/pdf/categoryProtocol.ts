import type {Panel, RankingRow, RoutineResult} from '@chalkmark/scoring';
import {formatScore, joinDetails} from '@chalkmark/terms';
import {chunk, range} from 'es-toolkit';
import type {Content} from 'pdfmake/interfaces';
import type {ExportContext} from '../exportJob';
import {formatRowNote, getApparatusName, getRoutineTotal} from '../labels';
import type {CategoryResults, GymnastResult} from '../results';
import {
  createGymnastColumns,
  createRankingColumns,
} from '../tables/commonColumns';
import {createColumn, formatCell} from '../tables/table';
import {createStartNoColumn, type PdfColumn} from './pdfTable';
import {STYLES} from './theme';

/** A category with more apparatus continues in another table. */
const APPARATUS_PER_TABLE = 6;

const APPARATUS_WIDTH = 74;
/** The width of `0.000` and `COMPONENT_SEPARATOR` in the caption style. */
const COMPONENT_WIDTH = 22;
const COMPONENT_SEPARATOR = '  ';

type Components = Pick<RankingRow, 'dScore' | 'eScore' | 'nsPenalty'>;

function renderComponentTitles(): Content {
  return {
    columns: [
      {text: ''},
      ...['D', 'E', 'NS'].map(text => ({text, width: COMPONENT_WIDTH})),
    ],
    ...STYLES.caption,
  };
}

function renderComponents(
  {language}: ExportContext,
  components: Components | null | undefined,
): Content {
  const values = [
    components?.dScore,
    components?.eScore,
    components?.nsPenalty,
  ].filter(value => typeof value === 'number');
  const text = values
    .map(value => formatScore(value, language))
    .join(COMPONENT_SEPARATOR);
  return text ? {text, noWrap: true, ...STYLES.caption} : [];
}

/** Returns a column for each attempt, or none if `panel` has a single attempt. */
function createAttemptColumns(
  context: ExportContext,
  {apparatusId, attemptCount}: Panel,
): Required<Omit<PdfColumn<GymnastResult>, 'isBold'>>[] {
  return range(attemptCount > 1 ? attemptCount : 0).map(index => {
    const attempt = index + 1;
    const findRoutine = ({
      standing,
    }: GymnastResult): RoutineResult | undefined =>
      standing.routines.find(
        routine =>
          routine.apparatusId === apparatusId && routine.attempt === attempt,
      );
    return {
      ...createColumn<GymnastResult>(
        `${context.terms.columns.attempt} ${attempt}`,
        'score',
        entry => getRoutineTotal(context, findRoutine(entry), entry.gymnast),
      ),
      width: APPARATUS_WIDTH,
      renderSubtitle: renderComponentTitles,
      renderLines: (entry, text) => {
        const routine = findRoutine(entry);
        return [
          text,
          renderComponents(
            context,
            routine?.isUnderReview ? null : routine?.score,
          ),
        ];
      },
    };
  });
}

/** Shows the total and rank on one apparatus above its D, E and NS, or above each attempt's. */
function createApparatusColumn(
  context: ExportContext,
  panel: Panel,
  isFirstAttemptCounted: boolean,
): PdfColumn<GymnastResult> {
  const {total} = createRankingColumns(context);
  const attemptColumns = createAttemptColumns(context, panel);
  const renderAttempts = (entry: GymnastResult): Content[] =>
    attemptColumns.map((column, index) => {
      const text = formatCell(column.getCell(entry), column, context.language);
      return {
        stack: text
          ? column.renderLines(entry, `${column.title}: ${text}`)
          : [],
        fontSize: 7.5,
        bold: isFirstAttemptCounted && index === 0,
      };
    });
  return {
    ...createColumn<GymnastResult>(
      getApparatusName(context, panel.apparatusId),
      'score',
      entry => {
        const row = entry.rowsByApparatusId[panel.apparatusId];
        return row && total.getCell({row});
      },
    ),
    width: APPARATUS_WIDTH,
    renderSubtitle: renderComponentTitles,
    renderLines: (entry, text) => {
      const row = entry.rowsByApparatusId[panel.apparatusId];
      const totalText = {
        text,
        bold: !isFirstAttemptCounted && row?.total !== null,
      };
      return [
        row?.rank ? {text: [totalText, `\u00A0(${row.rank})`]} : totalText,
        attemptColumns.length > 0
          ? renderAttempts(entry)
          : renderComponents(context, row),
      ];
    },
  };
}

function listScoreColumnGroups(
  context: ExportContext,
  {category}: CategoryResults,
): PdfColumn<GymnastResult>[][] {
  const {panels, ruleSet} = category;
  if (context.scope.apparatusId || panels.length === 0) {
    const {dScore, eScore, nsPenalty} = createRankingColumns(context);
    return [
      [
        ...panels.flatMap(panel => createAttemptColumns(context, panel)),
        ...[dScore, eScore, nsPenalty].map(column => ({
          ...column,
          width: APPARATUS_WIDTH,
        })),
      ],
    ];
  }
  return chunk(
    panels.map(panel =>
      createApparatusColumn(
        context,
        panel,
        panel.attemptCount > 1 && ruleSet.allAroundAttempt === 'first',
      ),
    ),
    APPARATUS_PER_TABLE,
  );
}

/** Returns the columns of each table in a category's protocol. */
export function listCategoryColumns(
  context: ExportContext,
  results: CategoryResults,
): PdfColumn<GymnastResult>[][] {
  const {rank, total} = createRankingColumns(context);
  const {name, club} = createGymnastColumns(context);
  return listScoreColumnGroups(context, results).map(scoreColumns => [
    {...rank, width: 26, isBold: true},
    createStartNoColumn(context),
    {
      ...name,
      renderSubtitle: () => ({text: club.title, ...STYLES.caption}),
      renderLines: ({gymnast, row}, text) => [
        {text, bold: true},
        {
          text: joinDetails(
            gymnast.clubName,
            formatRowNote(context, row, gymnast),
          ),
          ...STYLES.caption,
        },
      ],
    },
    ...scoreColumns,
    {...total, width: 46, isBold: true},
  ]);
}
