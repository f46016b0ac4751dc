import {
  listUnstaffedDays,
  listUnstaffedPanels,
  MAX_PASS_BATCH_SIZE,
  type IssuedPass,
  type Pass,
  type UnstaffedDay,
} from '@chalkmark/contract';
import {useQuery} from '@tanstack/react-query';
import {groupBy, partition, sumBy} from 'es-toolkit';
import {useState} from 'react';
import {createIssuedPassesQuery} from 'data/queries/passQueries';
import {useTranslation} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import type {QueryProgress} from 'scenes/shared/queries/QueryFallback';
import {useDashboard} from 'scenes/shared/queries/useDashboard';
import {usePasses} from 'scenes/shared/queries/usePasses';

export type AccessDialog =
  | {name: 'create' | 'issueAll' | 'editDates'}
  | {name: 'edit' | 'revoke'; pass: Pass}
  | {name: 'resetPasswords'; passes: Pass[]};

export type PassListItem =
  | {type: 'title'; key: string; title: string}
  | {type: 'pass'; key: string; pass: Pass};

export interface AccessViewModel {
  query: QueryProgress;
  /** Undefined until the passes have loaded. */
  items: PassListItem[] | undefined;
  /** The passes whose passwords are still on display. */
  issuedPasses: IssuedPass[];
  /** The active passes that have never connected. */
  unusedPasses: Pass[];
  activeCount: number;
  onlineCount: number;
  expiredCount: number;
  unassignedFieldCount: number;
  /** Days that are over are omitted. */
  unstaffedDays: UnstaffedDay[];
  hasPanels: boolean;
  isClosed: boolean;
  dialog: AccessDialog | null;
  openDialog(dialog: AccessDialog): void;
  closeDialog(): void;
}

function listGroupItems(
  key: string,
  title: string,
  passes: Pass[],
): PassListItem[] {
  const items = passes.map((pass): PassListItem => ({
    type: 'pass',
    key: pass.id,
    pass,
  }));
  return items.length > 0 ? [{type: 'title', key, title}, ...items] : [];
}

export function useAccessViewModel(): AccessViewModel {
  const {t} = useTranslation();
  const program = useProgram();
  const query = usePasses();
  const {data: dashboard} = useDashboard();
  const {data: issuedPasses = []} = useQuery(
    createIssuedPassesQuery(program.competition.id),
  );
  const [dialog, setDialog] = useState<AccessDialog | null>(null);
  const [revokedPasses, activePasses] = partition(
    query.data ?? [],
    pass => pass.revoked,
  );
  const passesByGroup = groupBy(
    activePasses,
    pass => pass.apparatusId ?? 'viewers',
  );

  return {
    query,
    items: query.data && [
      ...program.apparatus.flatMap(({id, name}) =>
        listGroupItems(id, name, passesByGroup[id] ?? []),
      ),
      ...listGroupItems(
        'viewers',
        t('passes.groups.viewers'),
        passesByGroup.viewers ?? [],
      ),
      ...listGroupItems('revoked', t('passes.groups.revoked'), revokedPasses),
    ],
    issuedPasses,
    unusedPasses: activePasses
      .filter(pass => pass.lastContactAt === null)
      .slice(0, MAX_PASS_BATCH_SIZE),
    activeCount: activePasses.length,
    onlineCount: activePasses.filter(pass => pass.isOnline).length,
    expiredCount: activePasses.filter(pass => pass.validity === 'expired')
      .length,
    unassignedFieldCount: sumBy(
      listUnstaffedPanels(program, activePasses),
      panel => panel.fields.length,
    ),
    unstaffedDays: listUnstaffedDays(program, activePasses).filter(
      ({date}) => dashboard && date >= dashboard.today,
    ),
    hasPanels: program.categories.some(({panels}) => panels.length > 0),
    isClosed: program.competition.status === 'closed',
    dialog,
    openDialog: setDialog,
    closeDialog: () => setDialog(null),
  };
}
