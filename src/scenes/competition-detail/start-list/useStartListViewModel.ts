import type {Gymnast} from '@chalkmark/contract';
import {useQuery} from '@tanstack/react-query';
import {useDeferredValue, useMemo, useState} from 'react';
import {useToast} from 'components/Toast';
import {createImportsQuery} from 'data/queries/importQueries';
import {useTranslation} from 'i18n';
import {useSceneNavigation} from 'scenes/routes';
import {formatGymnastLabel} from 'scenes/shared/formatting/formatGymnast';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useProgramMutation} from 'scenes/shared/program/useProgramMutation';
import {useClient} from 'services/ClientProvider';
import type {Removal} from './GymnastRemovalDialog';
import {buildListItems, type StartListItem} from './listItems';
import {mapSquadLabels} from './squadLabels';

export type GymnastAction = Removal | 'edit' | 'reinstate' | 'showAuditLog';
type OpenDialog =
  | {type: 'add' | 'imports'}
  | {type: 'edit'; gymnast: Gymnast}
  | {type: 'removal'; removal: Removal; gymnast: Gymnast};

export interface StartListViewModel {
  gymnastCount: number;
  items: StartListItem[];
  squadLabelsById: ReadonlyMap<string, string>;
  query: string;
  canEdit: boolean;
  canUndoImport: boolean;
  errorMessage: string | undefined;
  dialog: OpenDialog | null;
  setQuery(query: string): void;
  setDialog(dialog: OpenDialog | null): void;
  dismissError(): void;
  openImport(): void;
  runAction(action: GymnastAction, gymnast: Gymnast): void;
}

export function useStartListViewModel(): StartListViewModel {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const {repositories} = useClient();
  const navigation = useSceneNavigation();
  const program = useProgram();
  const mutation = useProgramMutation();
  const competitionId = program.competition.id;
  const imports = useQuery(createImportsQuery(repositories, competitionId));
  const [query, setQuery] = useState('');
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const deferredQuery = useDeferredValue(query);
  const items = useMemo(
    () => buildListItems(program, deferredQuery),
    [program, deferredQuery],
  );
  const squadLabelsById = useMemo(
    () => mapSquadLabels(t, program.rounds),
    [t, program.rounds],
  );

  function reinstateGymnast(gymnast: Gymnast): void {
    mutation.submit(
      () =>
        repositories.gymnasts.updateGymnast({
          params: {competitionId, gymnastId: gymnast.id},
          body: {isWithdrawn: false},
        }),
      () =>
        showToast(
          t('startList.reinstated', {name: formatGymnastLabel(t, gymnast)}),
        ),
    );
  }

  function runAction(action: GymnastAction, gymnast: Gymnast): void {
    switch (action) {
      case 'edit':
        return setDialog({type: 'edit', gymnast});
      case 'reinstate':
        return reinstateGymnast(gymnast);
      case 'showAuditLog':
        return navigation.navigate('AuditLog', {
          competitionId,
          gymnastId: gymnast.id,
        });
      default:
        return setDialog({type: 'removal', removal: action, gymnast});
    }
  }

  const canEdit = program.competition.status !== 'closed';
  return {
    gymnastCount: program.gymnasts.length,
    items,
    squadLabelsById,
    query,
    canEdit,
    canUndoImport:
      canEdit && Boolean(imports.data?.some(summary => summary.canUndo)),
    errorMessage: mutation.errorMessage,
    dialog,
    setQuery,
    setDialog,
    dismissError: mutation.reset,
    openImport: () => navigation.navigate('StartListImport', {competitionId}),
    runAction,
  };
}
