import {
  MAX_TEAM_PENALTY,
  teamPenaltyValueSchema,
  type Team,
} from '@chalkmark/contract';
import {useState, type ReactElement} from 'react';
import {NumberField} from 'components/NumberField';
import {ReasonDialog} from 'components/ReasonDialog';
import {useTranslation} from 'i18n';
import {useProgramMutation} from 'scenes/shared/program/useProgramMutation';

export function PenaltyDialog({
  team,
  onClose,
}: {
  team: Team;
  onClose: () => void;
}): ReactElement {
  const {t, formatScore} = useTranslation();
  const mutation = useProgramMutation();
  const [penalty, setPenalty] = useState(team.penalty || null);
  const isValid = teamPenaltyValueSchema.safeParse(penalty).success;

  function savePenalty(reason: string): void {
    mutation.submit(
      ({repositories, competitionId}) =>
        repositories.teams.setTeamPenalty({
          params: {competitionId, teamId: team.id},
          body: {penalty: penalty ?? 0, reason},
        }),
      onClose,
    );
  }

  return (
    <ReasonDialog
      title={t('teams.penalty.title')}
      subtitle={team.name}
      commonReasons={[
        t('teams.penalty.attire'),
        t('teams.penalty.startOrder'),
        t('shared.ruleImpact.juryDecision'),
      ]}
      canConfirm={isValid}
      isDirty={(penalty ?? 0) !== team.penalty}
      error={mutation.errorMessage}
      isLoading={mutation.isPending}
      onConfirm={savePenalty}
      onClose={onClose}>
      <NumberField
        format="score"
        label={t('teams.penalty.label')}
        hint={t('teams.penalty.hint')}
        error={
          penalty === null || isValid
            ? undefined
            : t('teams.penalty.invalid', {
                maximum: formatScore(MAX_TEAM_PENALTY),
              })
        }
        value={penalty}
        onChange={setPenalty}
      />
    </ReasonDialog>
  );
}
