import type {ImportSummary} from '@chalkmark/contract';
import type {UseQueryOptions} from '@tanstack/react-query';
import type {Repositories} from 'repositories/createRepositories';
import {getCompetitionKey} from './queryKeys';

export function createImportsQuery(
  repositories: Repositories,
  competitionId: string,
): UseQueryOptions<ImportSummary[]> {
  return {
    queryKey: getCompetitionKey(competitionId, 'imports'),
    queryFn: ({signal}) =>
      repositories.imports.listImports({params: {competitionId}, signal}),
    // A mark changes `canUndo` without invalidating this query.
    refetchOnMount: 'always',
  };
}
