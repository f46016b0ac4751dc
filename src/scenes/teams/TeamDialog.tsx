import {
  teamDetailsSchema,
  type Team,
  type TeamRanking,
} from '@chalkmark/contract';
import {sortBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {FormTextField, useZodForm} from 'components/Form';
import {useTranslation} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useProgramMutation} from 'scenes/shared/program/useProgramMutation';
import {GymnastPicker} from 'scenes/shared/setup/GymnastPicker';
import {SetupDialog} from 'scenes/shared/setup/SetupDialog';

interface TeamDialogProps {
  ranking: TeamRanking;
  /** Null adds a team. */
  team: Team | null;
  onClose: () => void;
}

export function TeamDialog({
  ranking,
  team,
  onClose,
}: TeamDialogProps): ReactElement {
  const {t} = useTranslation();
  const {gymnasts, teamsById} = useProgram();
  const mutation = useProgramMutation();
  const candidates = sortBy(
    gymnasts.filter(gymnast =>
      ranking.categoryIds.includes(gymnast.categoryId),
    ),
    [
      gymnast => (gymnast.teamId === team?.id ? 0 : 1),
      gymnast => (gymnast.teamId ? 1 : 0),
      'startNo',
    ],
  );
  const {control, formState, handleSubmit} = useZodForm(teamDetailsSchema, {
    name: team?.name ?? '',
    gymnastIds: candidates
      .filter(gymnast => gymnast.teamId === team?.id)
      .map(({id}) => id),
  });
  const {field} = useController({control, name: 'gymnastIds'});
  const submit = handleSubmit(body =>
    mutation.submit(
      ({repositories: {teams}, competitionId}) =>
        team
          ? teams.updateTeam({params: {competitionId, teamId: team.id}, body})
          : teams.addTeam({
              params: {competitionId, teamRankingId: ranking.id},
              body,
            }),
      onClose,
    ),
  );
  return (
    <SetupDialog
      hasFixedHeight
      title={t(team ? 'teams.team.edit' : 'teams.team.add')}
      subtitle={ranking.name}
      mutation={mutation}
      isDirty={formState.isDirty}
      onSubmit={submit}
      onClose={onClose}>
      <FormTextField control={control} name="name" label={t('setup.name')} />
      <GymnastPicker
        gymnasts={candidates}
        value={field.value}
        onChange={field.onChange}
        getGroupName={({teamId}) =>
          teamId && teamId !== team?.id
            ? `${t('terms.columns.team')}: ${teamsById.get(teamId)?.name}`
            : undefined
        }
      />
    </SetupDialog>
  );
}
