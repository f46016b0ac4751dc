import type {Competition} from '@chalkmark/contract';
import {requireFound} from '../../backend/src/http/ApiError';
import {signInAdminClient} from '../apiClient';
import {SAMPLE_ADMIN} from '../sample/sampleLogins';
import {findIdByName} from '../sample/setUpSampleCompetition';

/** The sample competition's code, and the ids that the catalogue's paths name. */
export type SampleIds = Record<string, string> & {code: string};

export async function fetchSampleIds(
  serverUrl: string,
  {id: competitionId, code}: Competition,
): Promise<SampleIds> {
  const api = await signInAdminClient(serverUrl, SAMPLE_ADMIN);
  const program = await api.getProgram({params: {competitionId}});
  const apparatusId = findIdByName(program.apparatus, 'Beam');
  const categoryId = findIdByName(program.categories, 'Girls U11');
  const routines = await api.listRoutines({
    params: {competitionId, apparatusId},
  });

  function findGymnastId(routineStatus: 'complete' | undefined): string {
    const gymnast = program.gymnasts.find(
      candidate =>
        candidate.categoryId === categoryId &&
        routines.find(routine => routine.gymnastId === candidate.id)?.status ===
          routineStatus,
    );
    return requireFound(gymnast, 'gymnastId').id;
  }

  return {
    code,
    competitionId,
    apparatusId,
    categoryId,
    teamRankingId: requireFound(program.teamRankings[0], 'teamRankingId').id,
    scoredGymnastId: findGymnastId('complete'),
    unscoredGymnastId: findGymnastId(undefined),
  };
}
