import {createTestCompetition} from './testCompetition';

/** A test competition with two-field panels, so that a test can state totals directly. */
export async function createResultsCompetition(server, options = {}) {
  const competition = await createTestCompetition(server, {
    panelFields: ['E1', 'D'],
    ...options,
  });
  const {adminApi, params, program} = competition;
  const categoryParams = {...params, categoryId: program.categories[0].id};

  /** `total` is in thousandths: a multiple of 10, from 9.000. */
  function enterTotal(total, ...routineIndexes) {
    return competition.enterMarks(
      competition.getRoutineKey(...routineIndexes),
      {E1: 1000, D: total - 9000},
    );
  }

  function updateGymnast(gymnastIndex, body) {
    return adminApi.updateGymnast({
      params: {...params, gymnastId: program.gymnasts[gymnastIndex].id},
      body,
    });
  }

  return {
    ...competition,
    categoryParams,
    enterTotal,
    updateGymnast,
    /** Gives the gymnasts, in start order, one total each on the first apparatus. */
    async enterTotals(totals) {
      for (const [gymnastIndex, total] of totals.entries()) {
        await enterTotal(total, gymnastIndex);
      }
    },
    setHeldBack: isHeldBack =>
      adminApi.setCategoryHeldBack({
        params: categoryParams,
        body: {isHeldBack},
      }),
    /** Adds a team ranking over all categories. `teams` maps each name to gymnast indexes. */
    async addTeamRanking(teams, countingScoreCount = 2) {
      let current = await adminApi.addTeamRanking({
        params,
        body: {
          name: 'Club teams',
          categoryIds: program.categories.map(({id}) => id),
          countingScoreCount,
        },
      });
      for (const [name, gymnastIndexes] of Object.entries(teams)) {
        current = await adminApi.addTeam({
          params: {...params, teamRankingId: current.teamRankings[0].id},
          body: {
            name,
            gymnastIds: gymnastIndexes.map(index => program.gymnasts[index].id),
          },
        });
      }
      return current.teamRankings[0];
    },
  };
}
