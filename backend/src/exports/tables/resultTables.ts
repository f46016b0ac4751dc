import {formatFullName} from '@chalkmark/contract';
import {compact, range, uniq} from 'es-toolkit';
import type {ExportContext} from '../exportJob';
import {
  formatFinality,
  formatMissingTotal,
  formatRowNote,
  getApparatusName,
  getEventName,
} from '../labels';
import type {
  CategoryResults,
  GymnastResult,
  Results,
  TeamRankingResults,
  TeamResult,
} from '../results';
import {createGymnastColumns, createRankingColumns} from './commonColumns';
import {createColumn, createTable, type Column, type Table} from './table';

/** Holds the total that the all-around counts, so that a row adds up. */
function createApparatusColumn(
  context: ExportContext,
  apparatusId: string,
): Column<GymnastResult> {
  return createColumn(
    getApparatusName(context, apparatusId),
    'score',
    ({standing}) => {
      const result = standing.allAroundResults.get(apparatusId);
      return (
        result &&
        (result.components?.total ?? formatMissingTotal(context, result))
      );
    },
  );
}

function createScoreColumns(
  context: ExportContext,
  sections: CategoryResults[],
): Column<GymnastResult>[] {
  const panels = sections.flatMap(({category}) => category.panels);
  if (!context.scope.apparatusId) {
    return uniq(panels.map(panel => panel.apparatusId)).map(apparatusId =>
      createApparatusColumn(context, apparatusId),
    );
  }
  const {columns} = context.terms;
  const {dScore, eScore, nsPenalty} = createRankingColumns(context);
  const attemptCount = Math.max(...panels.map(panel => panel.attemptCount));
  return [
    createColumn(columns.apparatus, 'text', () => getEventName(context)),
    ...range(attemptCount > 1 ? attemptCount : 0).map(index =>
      createColumn<GymnastResult>(
        `${columns.attempt} ${index + 1}`,
        'score',
        ({row}) => row.attemptTotals?.[index],
      ),
    ),
    dScore,
    eScore,
    nsPenalty,
  ];
}

/** Returns the columns from each apparatus total to the team's penalty. */
export function createTeamScoreColumns(
  context: ExportContext,
  entries: TeamResult[],
): (Column<TeamResult> & {apparatusId?: string})[] {
  const apparatusIds = uniq(
    entries
      .flatMap(({row}) => row.teamResults ?? [])
      .map(result => result.apparatusId),
  );
  return [
    ...apparatusIds.map(apparatusId => ({
      ...createColumn<TeamResult>(
        getApparatusName(context, apparatusId),
        'score',
        ({row}) =>
          row.teamResults?.find(
            result =>
              result.apparatusId === apparatusId && result.members.length > 0,
          )?.total,
      ),
      apparatusId,
    })),
    createColumn(
      context.texts.columns.penalty,
      'score',
      ({team}) => team.penalty,
    ),
  ];
}

function flattenSections<Entry>(
  sections: {entries: Entry[]; isFinal: boolean}[],
): (Entry & {isFinal: boolean})[] {
  return sections.flatMap(({entries, isFinal}) =>
    entries.map(entry => ({...entry, isFinal})),
  );
}

function createFinalityColumn(
  context: ExportContext,
): Column<{isFinal: boolean}> {
  return createColumn(context.terms.columns.status, 'text', ({isFinal}) =>
    formatFinality(context, isFinal),
  );
}

function buildGymnastTable(
  context: ExportContext,
  sections: CategoryResults[],
): Table {
  const {titles, columns} = context.texts;
  const {rank, total} = createRankingColumns(context);
  return createTable(titles.results, flattenSections(sections), [
    rank,
    ...Object.values(createGymnastColumns(context)),
    ...createScoreColumns(context, sections),
    total,
    createColumn<GymnastResult>(columns.note, 'text', ({row, gymnast}) =>
      formatRowNote(context, row, gymnast),
    ),
    createFinalityColumn(context),
  ]);
}

function buildTeamTable(
  context: ExportContext,
  sections: TeamRankingResults[],
): Table {
  const {terms, texts} = context;
  const {rank, total} = createRankingColumns(context);
  const entries = flattenSections(sections);
  const columns: Column<TeamResult>[] = [
    rank,
    createColumn(terms.columns.team, 'text', ({team}) => team.name),
    createColumn(texts.columns.members, 'text', ({members}) =>
      compact(members.map(formatFullName)).join(', '),
    ),
    createColumn(
      texts.columns.teamRanking,
      'text',
      ({teamRanking}) => teamRanking.name,
    ),
    ...createTeamScoreColumns(context, entries),
    total,
    createColumn(texts.columns.note, 'text', ({row}) =>
      formatRowNote(context, row),
    ),
  ];
  return createTable(texts.titles.teams, entries, [
    ...columns,
    createFinalityColumn(context),
  ]);
}

/** Returns the gymnasts' table and the teams' table, less any that has no rows. */
export function buildResultTables(
  context: ExportContext,
  results: Results,
): Table[] {
  return [
    buildGymnastTable(context, results.categories),
    buildTeamTable(context, results.teamRankings),
  ].filter(table => table.rows.length > 0);
}
