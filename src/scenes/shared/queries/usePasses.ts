import type {Pass} from '@chalkmark/contract';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {createPassesQuery} from 'data/queries/passQueries';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useClient} from 'services/ClientProvider';

/** Returns the passes of the scene's competition, with their live connection state. Administrators only. */
export function usePasses(): UseQueryResult<Pass[]> {
  const {repositories} = useClient();
  return useQuery(createPassesQuery(repositories, useProgram().competition.id));
}
