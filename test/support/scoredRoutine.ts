import {
  createSubmission,
  createTestCompetition,
  EXAMPLE_MARKS,
} from './testCompetition';

export const REASON = 'Jury decision';

/** Creates a competition in which the judge "Eva" has sent `values` for the first routine. */
export async function createScoredRoutine(
  server,
  values = EXAMPLE_MARKS,
  options = {},
) {
  const competition = await createTestCompetition(server, options);
  const {adminApi, params} = competition;
  const judge = await competition.createPassApi({label: 'Eva'});
  const key = competition.getRoutineKey();
  for (const [field, value] of Object.entries(values)) {
    await judge.submitMark({body: createSubmission(key, field, value)});
  }
  const routine = await competition.fetchRoutine(key);
  return {
    competition,
    judge,
    key,
    /** The body of a move or swap to the second gymnast. */
    transfer: {
      version: routine?.version ?? 0,
      target: competition.getRoutineKey(1),
    },
    /** Calls a correction route, by default as the administrator and on the first routine. */
    correct: (routeName, body = {}, {api = adminApi, routineKey = key} = {}) =>
      api[routeName]({
        params: {...params, ...routineKey},
        body: {reason: REASON, ...body},
      }),
    fetchDetail: (routineKey = key, api = adminApi) =>
      api.getRoutineDetail({params: {...params, ...routineKey}}),
    fetchDashboard: () => adminApi.getDashboard({params}),
  };
}
