import type {IssuedPass, Pass} from '@chalkmark/contract';
import {useMutation} from '@tanstack/react-query';
import {storeIssuedPasses, storeUpdatedPass} from 'data/queries/passQueries';
import type {Repositories} from 'repositories/createRepositories';
import {useErrorMessage} from 'scenes/shared/formatting/useErrorMessage';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useClient} from 'services/ClientProvider';

/** Resolves to the passes that received passwords, or to the one pass that was edited or revoked. */
type PassRequest = (
  repository: Repositories['passes'],
  competitionId: string,
) => Promise<IssuedPass[] | Pass>;

export interface PassMutation {
  submit(request: PassRequest): void;
  isPending: boolean;
  errorMessage: string | undefined;
}

/** Runs a change to passes. Its response is stored even if the dialog closes first, so that no password is lost. */
export function usePassMutation(onSuccess: () => void): PassMutation {
  const {queryClient, repositories} = useClient();
  const competitionId = useProgram().competition.id;
  const mutation = useMutation({
    mutationFn: (request: PassRequest) =>
      request(repositories.passes, competitionId),
    onSuccess: response =>
      Array.isArray(response)
        ? storeIssuedPasses(queryClient, competitionId, response)
        : storeUpdatedPass(queryClient, competitionId, response),
  });
  return {
    submit: request => mutation.mutate(request, {onSuccess}),
    isPending: mutation.isPending,
    errorMessage: useErrorMessage(mutation.error),
  };
}
