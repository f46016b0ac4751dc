import type {Dashboard} from '@chalkmark/contract';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {createDashboardQuery} from 'data/queries/dashboardQueries';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useClient} from 'services/ClientProvider';

export function useDashboard(): UseQueryResult<Dashboard> {
  const {repositories} = useClient();
  const {competition} = useProgram();
  return useQuery(createDashboardQuery(repositories, competition.id));
}
