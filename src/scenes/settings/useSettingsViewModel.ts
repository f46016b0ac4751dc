import type {Identity} from '@chalkmark/contract';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {createIdentityQuery} from 'data/queries/accountQueries';
import {selectStoredMarks} from 'data/redux/profileSlice';
import {useAppSelector} from 'data/redux/store';
import {useDevice} from 'platform/DeviceContext';
import {useSceneNavigation} from 'scenes/routes';
import {useIdentity} from 'scenes/shared/account/useIdentity';
import {useClient} from 'services/ClientProvider';

type ExitAction = 'signOut' | 'switchUser';

interface SettingsViewModel {
  identity: Identity;
  queuedMarkCount: number;
  canSwitchUser: boolean;
  /** Runs `action` at once, unless marks are queued. */
  requestExit(action: ExitAction): void;
  /** The action that waits for confirmation. */
  pendingExit: ExitAction | null;
  confirmExit(action: ExitAction): void;
  cancelExit(): void;
  isPasswordDialogOpen: boolean;
  setIsPasswordDialogOpen(isOpen: boolean): void;
  openDeletion(): void;
}

export function useSettingsViewModel(): SettingsViewModel {
  const {repositories, session} = useClient();
  const {hasTabs} = useDevice();
  const navigation = useSceneNavigation();
  const storedIdentity = useIdentity();
  const {data: identity = storedIdentity} = useQuery(
    createIdentityQuery(repositories),
  );
  const queuedMarkCount = useAppSelector(selectStoredMarks).length;
  const [pendingExit, setPendingExit] = useState<ExitAction | null>(null);
  const [isPasswordDialogOpen, setIsPasswordDialogOpen] = useState(false);

  function confirmExit(action: ExitAction): Promise<void> {
    setPendingExit(null);
    return action === 'signOut' ? session.signOut() : session.detachSession();
  }

  return {
    identity,
    queuedMarkCount,
    canSwitchUser: hasTabs,
    requestExit: action =>
      queuedMarkCount > 0 ? setPendingExit(action) : confirmExit(action),
    pendingExit,
    confirmExit,
    cancelExit: () => setPendingExit(null),
    isPasswordDialogOpen,
    setIsPasswordDialogOpen,
    openDeletion: () => navigation.navigate('AccountDeletion'),
  };
}
