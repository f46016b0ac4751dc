import {
  DEFAULT_COUNTING_SCORE_COUNT,
  MAX_COUNTING_SCORE_COUNT,
  teamRankingDetailsSchema,
  type TeamRanking,
} from '@chalkmark/contract';
import {isSubset} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {Banner} from 'components/Banner';
import {FormStepper, FormTextField, useZodForm} from 'components/Form';
import {useTranslation} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useProgramMutation} from 'scenes/shared/program/useProgramMutation';
import {CategoryPicker} from 'scenes/shared/setup/CategoryPicker';
import {SetupDialog} from 'scenes/shared/setup/SetupDialog';

interface RankingDialogProps {
  /** Null adds a team ranking. */
  ranking: TeamRanking | null;
  onSaved: (teamRankingId: string) => void;
  onClose: () => void;
}

export function RankingDialog({
  ranking,
  onSaved,
  onClose,
}: RankingDialogProps): ReactElement {
  const {t} = useTranslation();
  const {categories, teamRankings} = useProgram();
  const mutation = useProgramMutation();
  const rankedCategoryIds = new Set(
    teamRankings.flatMap(({categoryIds}) => categoryIds),
  );
  const {control, formState, handleSubmit} = useZodForm(
    teamRankingDetailsSchema,
    {
      name:
        ranking?.name ?? (teamRankings.length === 0 ? t('teams.title') : ''),
      categoryIds:
        ranking?.categoryIds ??
        categories.map(({id}) => id).filter(id => !rankedCategoryIds.has(id)),
      countingScoreCount:
        ranking?.countingScoreCount ?? DEFAULT_COUNTING_SCORE_COUNT,
    },
  );
  const {field, fieldState} = useController({control, name: 'categoryIds'});
  const countingScoreCount = useWatch({control, name: 'countingScoreCount'});
  const submit = handleSubmit(details =>
    mutation.submit(
      ({repositories: {teams}, competitionId, reason}) =>
        ranking
          ? teams.updateTeamRanking({
              params: {competitionId, teamRankingId: ranking.id},
              body: {...details, reason},
            })
          : teams.addTeamRanking({params: {competitionId}, body: details}),
      program => {
        onSaved(
          program.teamRankings.find(({name}) => name === details.name)?.id ??
            '',
        );
        onClose();
      },
    ),
  );
  return (
    <SetupDialog
      title={t(ranking ? 'teams.ranking.edit' : 'teams.ranking.add')}
      mutation={mutation}
      isDirty={formState.isDirty}
      onSubmit={submit}
      onClose={onClose}>
      <FormTextField control={control} name="name" label={t('setup.name')} />
      <FormStepper
        control={control}
        name="countingScoreCount"
        label={t('teams.ranking.countingScores')}
        hint={t('teams.ranking.rule', {count: countingScoreCount})}
        min={1}
        max={MAX_COUNTING_SCORE_COUNT}
      />
      <CategoryPicker
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {ranking && !isSubset(field.value, ranking.categoryIds) && (
        <Banner tone="warning" message={t('teams.ranking.categoryRemoved')} />
      )}
    </SetupDialog>
  );
}
