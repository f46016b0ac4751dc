import type {AuditFilter, AuditPage, JudgeReportRow} from '@chalkmark/contract';
import type {
  InfiniteData,
  QueryKey,
  UseInfiniteQueryOptions,
  UseQueryOptions,
} from '@tanstack/react-query';
import type {Repositories} from 'repositories/createRepositories';
import {getCompetitionKey} from './queryKeys';

export function createAuditLogQuery(
  {audit}: Repositories,
  competitionId: string,
  filter: AuditFilter,
): UseInfiniteQueryOptions<
  AuditPage,
  Error,
  InfiniteData<AuditPage>,
  QueryKey,
  number | undefined
> {
  return {
    queryKey: getCompetitionKey(competitionId, 'auditLog', filter),
    queryFn: ({pageParam, signal}) =>
      audit.listAuditEntries({
        params: {competitionId},
        query: {...filter, beforeId: pageParam},
        signal,
      }),
    initialPageParam: undefined,
    getNextPageParam: page => page.nextBeforeId,
    // A cached log would refetch all its pages when it is opened again.
    gcTime: 0,
  };
}

export function createJudgeReportQuery(
  {audit}: Repositories,
  competitionId: string,
): UseQueryOptions<JudgeReportRow[]> {
  return {
    queryKey: getCompetitionKey(competitionId, 'judgeReport'),
    queryFn: ({signal}) =>
      audit.getJudgeReport({params: {competitionId}, signal}),
  };
}
