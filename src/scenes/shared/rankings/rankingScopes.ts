import type {
  Category,
  Program,
  Ranking,
  TeamRanking,
} from '@chalkmark/contract';
import type {RankingRow} from '@chalkmark/scoring';

const NO_ROWS: RankingRow[] = [];

/** What one ranking covers: a category, or the categories of a team ranking. */
export interface RankingScope {
  id: string;
  name: string;
  categories: Category[];
  /** Exactly one of `category` and `teamRanking` is set. */
  category: Category | null;
  teamRanking: TeamRanking | null;
  /** The apparatus that have a table of their own. Empty for a team ranking. */
  apparatusIds: string[];
  isHeldBack: boolean;
}

/** Lists the categories, then the team rankings. */
export function listRankingScopes(program: Program): RankingScope[] {
  return [
    ...program.categories.map(category => ({
      id: category.id,
      name: category.name,
      categories: [category],
      category,
      teamRanking: null,
      apparatusIds: category.panels.map(panel => panel.apparatusId),
      isHeldBack: category.isHeldBack,
    })),
    ...program.teamRankings.map(teamRanking => {
      const categories = program.categories.filter(({id}) =>
        teamRanking.categoryIds.includes(id),
      );
      return {
        id: teamRanking.id,
        name: teamRanking.name,
        categories,
        category: null,
        teamRanking,
        apparatusIds: [],
        isHeldBack: categories.some(category => category.isHeldBack),
      };
    }),
  ];
}

/** `apparatusId` is null for the all-around and for teams. */
export function getTableRows(
  ranking: Ranking | undefined,
  apparatusId: string | null,
): RankingRow[] {
  return (
    ranking?.tables.find(table => table.apparatusId === apparatusId)?.rows ??
    NO_ROWS
  );
}
