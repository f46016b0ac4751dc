import {
  findRoutineSetup,
  type Category,
  type IndexedProgram,
  type RuleImpact,
} from '@chalkmark/contract';
import {
  deriveRoutineResult,
  findPanel,
  formatDecimal,
  pickRoutineKey,
  resolvePanelFields,
  type Thousandths,
} from '@chalkmark/scoring';
import {groupBy, isEqual, isSubset, xor} from 'es-toolkit';
import {ApiError} from '../http/ApiError';
import {listRankChanges} from '../rankings/listRankChanges';
import {getTeamRules} from '../rankings/rankingState';
import {
  loadGymnastRoutines,
  toRoutine,
  upsertRoutines,
  type RoutineRow,
} from '../routines/routineRows';
import {loadScores, upsertScores} from '../routines/scoreRows';
import type {CompetitionTransaction} from './competitionTransaction';

/** `panelShrink` only removes fields from panels, as when a judge leaves. It needs no reason. */
type RuleChangeKind = 'none' | 'panelShrink' | 'other';

function classifyRuleChange(before: Category, after: Category): RuleChangeKind {
  if (
    !isEqual(before.ruleSet, after.ruleSet) ||
    before.panels.length !== after.panels.length
  ) {
    return 'other';
  }
  let kind: RuleChangeKind = 'none';
  for (const panelAfter of after.panels) {
    const panelBefore = findPanel(before, panelAfter.apparatusId);
    if (
      panelBefore?.attemptCount !== panelAfter.attemptCount ||
      !isSubset(panelBefore.fields, panelAfter.fields)
    ) {
      return 'other';
    }
    if (panelAfter.fields.length < panelBefore.fields.length) {
      kind = 'panelShrink';
    }
  }
  return kind;
}

/** Maps each gymnast whose rules differ, through an edit of her category or a move to another, to the kind of change. */
function findGymnastRuleChanges(
  before: IndexedProgram,
  after: IndexedProgram,
): Map<string, RuleChangeKind> {
  const changes = new Map<string, RuleChangeKind>();
  for (const gymnast of after.gymnasts) {
    const gymnastBefore = before.gymnastsById.get(gymnast.id);
    const categoryBefore = before.categoriesById.get(
      gymnastBefore?.categoryId ?? '',
    );
    const categoryAfter = after.categoriesById.get(gymnast.categoryId);
    const kind =
      categoryBefore && categoryAfter && !categoryAfter.isFinal
        ? classifyRuleChange(categoryBefore, categoryAfter)
        : 'none';
    if (kind !== 'none') {
      changes.set(gymnast.id, kind);
    } else if (gymnastBefore?.isWithdrawn && !gymnast.isWithdrawn) {
      // The gymnast's unfinished routines did not follow a panel that shrank while her category was final.
      changes.set(gymnast.id, 'panelShrink');
    }
  }
  return changes;
}

/** Lists the gymnasts who stay in a team, or drop out of it, while the rules of its ranking change. */
function findTeamRuleChanges(
  before: IndexedProgram,
  after: IndexedProgram,
): Set<string> {
  const membersByTeamId = groupBy(
    before.gymnasts,
    gymnast => gymnast.teamId ?? '',
  );
  const affectedMembers = before.teamRankings.flatMap(rankingBefore => {
    const rankingAfter = after.teamRankingsById.get(rankingBefore.id);
    if (!rankingAfter) {
      return [];
    }
    const members = rankingBefore.teams.flatMap(
      team => membersByTeamId[team.id] ?? [],
    );
    if (
      !isEqual(
        getTeamRules(before, rankingBefore),
        getTeamRules(after, rankingAfter),
      )
    ) {
      return members;
    }
    // A category that was merged away took its gymnasts' team membership along.
    const toggledCategoryIds = xor(
      rankingBefore.categoryIds,
      rankingAfter.categoryIds,
    ).filter(id => after.categoriesById.has(id));
    return members.filter(member =>
      toggledCategoryIds.includes(member.categoryId),
    );
  });
  return new Set(affectedMembers.map(member => member.id));
}

function formatTotal(total: Thousandths | null): string | null {
  return total === null ? null : formatDecimal(total);
}

/** Stores the result of `row` under `programAfter`. Returns the change of its total, if any. */
async function rescoreRoutine(
  {database, program}: CompetitionTransaction,
  programAfter: IndexedProgram,
  row: RoutineRow,
): Promise<RuleImpact['scores']> {
  const setupBefore = findRoutineSetup(program, row);
  const setupAfter = findRoutineSetup(programAfter, row);
  const resultBefore =
    setupBefore && deriveRoutineResult(row, setupBefore.category.ruleSet);
  const totalBefore = resultBefore?.score?.total ?? null;
  let totalAfter: Thousandths | null = null;
  if (setupAfter) {
    const rowAfter = {
      ...row,
      version: row.version + 1,
      panelFields: resolvePanelFields(row, setupAfter.panel.fields),
    };
    const resultAfter = deriveRoutineResult(
      rowAfter,
      setupAfter.category.ruleSet,
    );
    totalAfter = resultAfter.score?.total ?? null;
    if (
      !isEqual(resultBefore, resultAfter) ||
      !isEqual(row.panelFields, rowAfter.panelFields)
    ) {
      await Promise.all([
        upsertRoutines(database, [rowAfter]),
        upsertScores(database, row.competitionId, [
          toRoutine(rowAfter, setupAfter.category.ruleSet),
        ]),
      ]);
    }
  }
  return totalBefore === totalAfter
    ? []
    : [{...pickRoutineKey(row), totalBefore, totalAfter}];
}

/**
 * Rescores the routines whose rules differ in `programAfter`. If rules change for routines with marks and
 * `reason` is missing, throws REASON_REQUIRED with the impact, which rolls the transaction back.
 */
export async function applyRuleChanges(
  transaction: CompetitionTransaction,
  programAfter: IndexedProgram,
  reason: string | undefined,
): Promise<void> {
  const {database, program: programBefore} = transaction;
  const ruleChanges = findGymnastRuleChanges(programBefore, programAfter);
  const teamRuleChanges = findTeamRuleChanges(programBefore, programAfter);
  if (ruleChanges.size === 0 && teamRuleChanges.size === 0) {
    return;
  }

  const scoresBefore = await loadScores(database, programBefore.competition.id);
  const scoreChanges: RuleImpact['scores'] = [];
  for (const row of await loadGymnastRoutines(database, [
    ...ruleChanges.keys(),
  ])) {
    scoreChanges.push(
      ...(await rescoreRoutine(transaction, programAfter, row)),
    );
  }

  const isReasonRequired = scoresBefore.some(
    score =>
      score.status !== 'notStarted' &&
      score.outcome !== 'didNotStart' &&
      (teamRuleChanges.has(score.gymnastId) ||
        ruleChanges.get(score.gymnastId) === 'other'),
  );
  if (isReasonRequired && !reason) {
    const scoresAfter = await loadScores(database, programAfter.competition.id);
    throw new ApiError(
      'REASON_REQUIRED',
      'reason is required to change rules after marks exist',
      {
        field: 'reason',
        impact: {
          scores: scoreChanges,
          ranks: await listRankChanges(
            {program: programBefore, scores: scoresBefore},
            {program: programAfter, scores: scoresAfter},
          ),
        },
      },
    );
  }
  for (const {totalBefore, totalAfter, ...key} of scoreChanges) {
    transaction.recordAudit({
      action: 'scoreRecomputed',
      targetId: key.gymnastId,
      ...key,
      valueBefore: formatTotal(totalBefore),
      valueAfter: formatTotal(totalAfter),
      reason,
    });
  }
}
