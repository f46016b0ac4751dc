import type {Dashboard} from '@chalkmark/contract';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {createDashboardQuery} from 'data/queries/dashboardQueries';
import {useClient} from 'services/ClientProvider';
import {useProgram} from './ProgramProvider';

export function useDashboard(): UseQueryResult<Dashboard> {
  const {repositories} = useClient();
  const {competition} = useProgram();
  return useQuery(createDashboardQuery(repositories, competition.id));
}
