import type {AuditEntry, AuditFilter} from '@chalkmark/contract';
import {joinDetails} from '@chalkmark/terms';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import {createAuditLogQuery} from 'data/queries/auditQueries';
import {useTranslation} from 'i18n';
import {formatRoutineApparatus} from 'scenes/shared/formatting/formatRoutine';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useClient} from 'services/ClientProvider';

interface AuditLogViewModel {
  query: UseInfiniteQueryResult;
  /** Undefined until the first page has loaded. */
  entries: AuditEntry[] | undefined;
  filter: AuditFilter;
  isFiltered: boolean;
  setFilter(filter: AuditFilter): void;
  loadNextPage(): void;
  formatSubject(entry: AuditEntry): string;
}

export function useAuditLogViewModel(
  initialFilter: AuditFilter,
): AuditLogViewModel {
  const {t} = useTranslation();
  const {repositories} = useClient();
  const program = useProgram();
  const [filter, setFilter] = useState<AuditFilter>({
    ...initialFilter,
    gymnastId: program.gymnastsById.get(initialFilter.gymnastId ?? '')?.id,
  });
  const query = useInfiniteQuery(
    createAuditLogQuery(repositories, program.competition.id, filter),
  );
  const entries = useMemo(
    () => query.data?.pages.flatMap(page => page.entries),
    [query.data],
  );

  function formatSubject(entry: AuditEntry): string {
    const {targetName, gymnastId, apparatusId, attempt} = entry;
    const apparatusName =
      gymnastId && apparatusId && attempt
        ? formatRoutineApparatus(t, program, {gymnastId, apparatusId, attempt})
        : program.apparatusById.get(apparatusId ?? '')?.name;
    return joinDetails(
      targetName,
      apparatusName !== targetName && apparatusName,
    );
  }

  return {
    query,
    entries,
    filter,
    isFiltered: Object.values(filter).some(Boolean),
    setFilter,
    loadNextPage: () => {
      if (query.hasNextPage && !query.isFetching) {
        void query.fetchNextPage();
      }
    },
    formatSubject,
  };
}
