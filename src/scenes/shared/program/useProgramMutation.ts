import type {Program, RuleImpact} from '@chalkmark/contract';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {storeProgram} from 'data/queries/liveQueries';
import {AppError, getErrorCode} from 'repositories/AppError';
import type {Repositories} from 'repositories/createRepositories';
import {useErrorMessage} from 'scenes/shared/formatting/useErrorMessage';
import {useClient} from 'services/ClientProvider';
import {useProgram} from './ProgramProvider';

/** Sends one change to the set-up. It is called again, with `reason`, if the server requires one. */
export type ProgramRequest = (context: {
  repositories: Repositories;
  competitionId: string;
  reason: string | undefined;
}) => Promise<Program>;

interface Submission {
  request: ProgramRequest;
  onSuccess?: (program: Program) => void;
  reason?: string;
}

export interface ProgramMutation {
  submit(request: ProgramRequest, onSuccess?: (program: Program) => void): void;
  reset(): void;
  isPending: boolean;
  error: Error | null;
  errorMessage: string | undefined;
  /** Set while the server waits for a reason. `RuleImpactDialog` shows it. */
  reasonPrompt: {impact: RuleImpact; confirm(reason: string): void} | null;
}

/** Runs changes to the set-up and stores the program that each returns. */
export function useProgramMutation(): ProgramMutation {
  const {queryClient, repositories} = useClient();
  const competitionId = useProgram().competition.id;
  const [pending, setPending] = useState<{
    impact: RuleImpact;
    submission: Submission;
  } | null>(null);
  const mutation = useMutation({
    mutationFn: ({request, reason}: Submission) =>
      request({repositories, competitionId, reason}),
    onSuccess: (program, {onSuccess}) => {
      setPending(null);
      storeProgram(queryClient, program);
      onSuccess?.(program);
    },
    onError: (error, submission) => {
      if (error instanceof AppError && error.impact) {
        setPending({impact: error.impact, submission});
      }
    },
  });
  const error =
    getErrorCode(mutation.error) === 'REASON_REQUIRED' ? null : mutation.error;
  return {
    submit: (request, onSuccess) => mutation.mutate({request, onSuccess}),
    reset: () => {
      setPending(null);
      mutation.reset();
    },
    isPending: mutation.isPending,
    error,
    errorMessage: useErrorMessage(error),
    reasonPrompt: pending && {
      impact: pending.impact,
      confirm: reason => mutation.mutate({...pending.submission, reason}),
    },
  };
}
