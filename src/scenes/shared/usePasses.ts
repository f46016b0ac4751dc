import type {Pass} from '@chalkmark/contract';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {createPassesQuery} from 'data/queries/passQueries';
import {useClient} from 'services/ClientProvider';
import {useProgram} from './ProgramProvider';

/** Returns the passes of the scene's competition, with their live connection state. Administrators only. */
export function usePasses(): UseQueryResult<Pass[]> {
  const {repositories} = useClient();
  return useQuery(createPassesQuery(repositories, useProgram().competition.id));
}
