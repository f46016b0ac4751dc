import type {Routine} from '@chalkmark/contract';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {storeRoutine} from 'data/queries/storeRoutine';
import {useTranslation} from 'i18n';
import {
  useLiveQueries,
  useProgram,
} from 'scenes/shared/program/ProgramProvider';
import {useClient} from 'services/ClientProvider';
import type {SlotField} from './JudgingProvider';

type UnlockRouteName = 'requestUnlock' | 'unlockField' | 'denyUnlockRequest';

/** Requests, grants or denies the unlock of one field. */
export function useUnlockMutation({
  slot,
  field,
  revision,
}: SlotField): UseMutationResult<Routine, Error, UnlockRouteName> {
  const {t} = useTranslation();
  const {queryPatcher, repositories} = useClient();
  const queries = useLiveQueries();
  const params = {competitionId: useProgram().competition.id, ...slot.key};
  return useMutation({
    mutationFn: routeName =>
      routeName === 'unlockField'
        ? repositories.corrections.unlockField({
            params,
            body: {field, revision, reason: t('console.unlock.grantReason')},
          })
        : repositories.corrections[routeName]({
            params,
            body: {field, revision},
          }),
    onSuccess: routine => storeRoutine(queryPatcher, queries, routine),
  });
}
