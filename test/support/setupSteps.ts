import {createTestCompetition} from './testCompetition';

export function listIds(records) {
  return records.map(record => record.id);
}

export function listNames(records) {
  return records.map(record => record.name);
}

/** Creates a test competition with shorthands for the administrator's set-up routes. */
export async function createSetupCompetition(server, options = {}) {
  const competition = await createTestCompetition(server, options);
  const callRoute = (routeName, body = {}, params = {}) =>
    competition.adminApi[routeName]({
      params: {...competition.params, ...params},
      body,
    });
  return {
    ...competition,
    categoryIds: listIds(competition.program.categories),
    apparatusIds: listIds(competition.program.apparatus),
    gymnastIds: listIds(competition.program.gymnasts),
    callRoute,
    /** Returns the entries oldest first. */
    async fetchAuditEntries(action) {
      const {entries} = await competition.adminApi.listAuditEntries({
        params: competition.params,
        query: {action},
      });
      return entries.reverse();
    },
    async fetchPass(passId) {
      return (await callRoute('listPasses')).find(pass => pass.id === passId);
    },
    /** Adds a team ranking with one team, and returns the ids of both. */
    async createTeam({categoryIds, gymnastIds, countingScoreCount = 2}) {
      const {teamRankings} = await callRoute('addTeamRanking', {
        name: 'Teams',
        categoryIds,
        countingScoreCount,
      });
      const teamRankingId = teamRankings[0].id;
      const program = await callRoute(
        'addTeam',
        {name: 'Reds', gymnastIds},
        {teamRankingId},
      );
      return {teamRankingId, teamId: program.teamRankings[0].teams[0].id};
    },
    /** Sets the category's untouched routines to did not start, and makes it final. */
    async finaliseCategory(categoryId) {
      await callRoute('setRemainingDidNotStart', {}, {categoryId});
      await callRoute('finaliseCategory', {}, {categoryId});
    },
  };
}
