import {readCsvRecords} from './exportFiles';
import {createTestCompetition} from './testCompetition';

/** Creates a competition that is judged on E1 and D only, with shortcuts for the export tests. */
export async function createExportCompetition(server, options = {}) {
  const competition = await createTestCompetition(server, {
    panelFields: ['E1', 'D'],
    ...options,
  });
  const {adminApi, params, program, getRoutineKey} = competition;
  const exportFile = (route, query = {}) => adminApi[route]({params, query});
  const getRoutineParams = (...indexes) => ({
    ...params,
    ...getRoutineKey(...indexes),
  });
  const enterTotal = (routineKey, total) =>
    competition.enterMarks(routineKey, {E1: 2000, D: total - 8000});

  return {
    ...competition,
    exportFile,
    getRoutineParams,
    /** Scores a routine with an E score of 8.000 and the D score that gives `total`. */
    enterTotal,
    /** `totals` has a row for each gymnast and a column for each apparatus. */
    async enterTotals(totals) {
      for (const [gymnastIndex, row] of totals.entries()) {
        for (const [apparatusIndex, total] of row.entries()) {
          await enterTotal(getRoutineKey(gymnastIndex, apparatusIndex), total);
        }
      }
    },
    exportRecords: async query =>
      readCsvRecords(await exportFile('exportResults', query)),
    updateGymnast: (index, body) =>
      adminApi.updateGymnast({
        params: {...params, gymnastId: program.gymnasts[index].id},
        body,
      }),
    setOutcome: (outcome, ...indexes) =>
      adminApi.setOutcome({
        params: getRoutineParams(...indexes),
        body: {outcome},
      }),
    openDispute: (...indexes) =>
      adminApi.openDispute({
        params: getRoutineParams(...indexes),
        body: {reason: 'D score queried'},
      }),
    /** Adds a team ranking in which two totals count, with the first three gymnasts as "Swifts". */
    async addTeam() {
      const {teamRankings} = await adminApi.addTeamRanking({
        params,
        body: {
          name: 'Club cup',
          categoryIds: [program.categories[0].id],
          countingScoreCount: 2,
        },
      });
      const rankingId = teamRankings[0].id;
      const updatedProgram = await adminApi.addTeam({
        params: {...params, teamRankingId: rankingId},
        body: {
          name: 'Swifts',
          gymnastIds: program.gymnasts.slice(0, 3).map(({id}) => id),
        },
      });
      return {rankingId, teamId: updatedProgram.teamRankings[0].teams[0].id};
    },
  };
}
