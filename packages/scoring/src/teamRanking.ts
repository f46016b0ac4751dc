import {groupBy} from 'es-toolkit';
import type {Thousandths} from './decimal';
import {
  computeTieValues,
  createRow,
  rankEntries,
  type RankingEntry,
} from './rankEntries';
import type {
  RankingTable,
  RowStatus,
  TeamApparatusResult,
} from './rankingTypes';
import type {RuleSet} from './ruleSet';
import {
  compareComponents,
  sumComponents,
  type ApparatusResult,
  type ScoreComponents,
  type Standing,
} from './standing';
import {TIE_BREAKS_BY_RULE} from './ties';

interface RankedTeam {
  id: string;
  penalty: Thousandths;
}

export interface TeamRules {
  /** In the order that lists teams with a shared rank. */
  teams: readonly RankedTeam[];
  apparatusIds: readonly string[];
  /** How many totals count on each apparatus. */
  countingScoreCount: number;
  tieRule: RuleSet['tieRule'];
}

function scoreTeamApparatus(
  members: readonly Standing[],
  apparatusId: string,
  countingScoreCount: number,
): {result: TeamApparatusResult; components: ScoreComponents} {
  const scoredMembers = members
    .flatMap(({competitor, allAroundResults}) => {
      const components = allAroundResults.get(apparatusId)?.components;
      return components ? {competitor, components} : [];
    })
    .sort(
      (a, b) =>
        compareComponents(a.components, b.components) ||
        a.competitor.startNo - b.competitor.startNo,
    );
  const components = sumComponents(
    scoredMembers.slice(0, countingScoreCount).map(member => member.components),
  );
  return {
    components,
    result: {
      apparatusId,
      total: components.total,
      members: scoredMembers.map((member, index) => ({
        gymnastId: member.competitor.id,
        total: member.components.total,
        isCounted: index < countingScoreCount,
      })),
    },
  };
}

function getTeamStatus(results: readonly ApparatusResult[]): RowStatus {
  if (results.some(result => result.status === 'scored')) {
    return 'ranked';
  }
  return results.length > 0 &&
    results.every(result => result.status === 'didNotStart')
    ? 'didNotStart'
    : 'incomplete';
}

function createTeamEntry(
  team: RankedTeam,
  members: readonly Standing[],
  rules: TeamRules,
  listOrder: number,
): RankingEntry {
  const apparatusScores = rules.apparatusIds.map(apparatusId =>
    scoreTeamApparatus(members, apparatusId, rules.countingScoreCount),
  );
  const parts = apparatusScores.map(score => score.components);
  const sums = sumComponents(parts);
  const memberResults = members.flatMap(member => [
    ...member.allAroundResults.values(),
  ]);
  const status = getTeamStatus(memberResults);
  const row = createRow(
    team.id,
    status,
    status === 'ranked'
      ? {...sums, total: Math.max(0, sums.total - team.penalty)}
      : null,
    memberResults.some(result => result.isUnderReview),
  );
  row.teamResults = apparatusScores.map(score => score.result);
  return {row, tieValues: computeTieValues(parts), listOrder};
}

/** Ranks teams from the `standings` of every category that the ranking spans. A guest's totals do not count. */
export function rankTeams(
  standings: readonly Standing[],
  rules: TeamRules,
): RankingTable {
  const membersByTeamId = groupBy(
    standings.filter(({competitor}) => !competitor.isGuest),
    ({competitor}) => competitor.teamId ?? '',
  );
  const entries = rules.teams.map((team, index) =>
    createTeamEntry(team, membersByTeamId[team.id] ?? [], rules, index),
  );
  return {
    apparatusId: null,
    rows: rankEntries(entries, TIE_BREAKS_BY_RULE[rules.tieRule].team),
  };
}
