import {useState} from 'react';
import {clearIssuedPasses} from 'data/queries/passQueries';
import {useAppSelector} from 'data/redux/store';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useClient} from 'services/ClientProvider';

interface PasswordsViewModel {
  competitionId: string;
  serverUrl: string;
  isConfirmingDismissal: boolean;
  requestDismissal(): void;
  cancelDismissal(): void;
  confirmDismissal(): void;
}

export function usePasswordsViewModel(): PasswordsViewModel {
  const {queryClient} = useClient();
  const competitionId = useProgram().competition.id;
  const [isConfirmingDismissal, setIsConfirmingDismissal] = useState(false);
  return {
    competitionId,
    serverUrl: useAppSelector(state => state.profile.serverUrl),
    isConfirmingDismissal,
    requestDismissal: () => setIsConfirmingDismissal(true),
    cancelDismissal: () => setIsConfirmingDismissal(false),
    confirmDismissal: () => clearIssuedPasses(queryClient, competitionId),
  };
}
