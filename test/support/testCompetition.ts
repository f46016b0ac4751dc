import {getFieldEntry} from '@chalkmark/contract';
import {isSameRoutine} from '@chalkmark/scoring';
import {randomUUID} from 'node:crypto';
import {signInAdminClient, signInPassClient} from '../../dev/apiClient';
import {insertClub} from '../../dev/fixtures/insertClub';
import {insertCompetition} from '../../dev/fixtures/insertCompetition';
import {insertPass} from '../../dev/fixtures/insertPass';

/** Marks, in thousandths, that give an E deduction of 0.750 and a total of 13.150. */
export const EXAMPLE_MARKS = {
  E1: 500,
  E2: 700,
  E3: 800,
  E4: 1200,
  D: 4000,
  NS: 100,
};

export function createSubmission(routineKey, field, value, overrides = {}) {
  return {
    ...routineKey,
    id: randomUUID(),
    field,
    value,
    revision: 0,
    clientCreatedAt: new Date().toISOString(),
    ...overrides,
  };
}

/** Creates a club of its own with one competition. See `CompetitionOptions` for `options`. */
export async function createTestCompetition(server, options = {}) {
  const club = await insertClub(server.database);
  const program = await insertCompetition(server.database, club, options);
  const adminApi = await signInAdminClient(server.url, club.admin);
  const params = {competitionId: program.competition.id};

  function getRoutineKey(gymnastIndex = 0, apparatusIndex = 0, attempt = 1) {
    return {
      gymnastId: program.gymnasts[gymnastIndex].id,
      apparatusId: program.apparatus[apparatusIndex].id,
      attempt,
    };
  }

  async function fetchRoutine(routineKey) {
    const routines = await adminApi.listRoutines({
      params: {...params, apparatusId: routineKey.apparatusId},
    });
    return routines.find(routine => isSameRoutine(routine, routineKey));
  }

  return {
    id: program.competition.id,
    club,
    /** The program as it was inserted. */
    program,
    adminApi,
    params,
    getRoutineKey,
    fetchRoutine,
    /** See `PassOptions` for `passOptions`. */
    createPass: passOptions =>
      insertPass(server.database, program, passOptions),
    /** Creates a pass and returns an API client that is signed in with it. */
    async createPassApi(passOptions) {
      const pass = await insertPass(server.database, program, passOptions);
      return {...(await signInPassClient(server.url, pass)), pass};
    },
    /** Enters or corrects `values` as the administrator. */
    async enterMarks(routineKey, values = EXAMPLE_MARKS) {
      const routine = await fetchRoutine(routineKey);
      const marks = Object.entries(values).map(([field, value]) => ({
        field,
        value,
        revision: getFieldEntry(routine, field).revision,
        shouldReplace: true,
      }));
      return adminApi.enterMarks({
        params: {...params, ...routineKey},
        body: {marks, reason: 'Paper slip'},
      });
    },
    fetchRanking: (rankingId = program.categories[0].id) =>
      adminApi.getRanking({params: {...params, rankingId}}),
  };
}
