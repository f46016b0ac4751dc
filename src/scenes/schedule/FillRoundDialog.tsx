import {MAX_SQUADS_PER_ROUND, type Round} from '@chalkmark/contract';
import {
  createCircuitLookup,
  groupByCircuit,
  suggestSquadCount,
} from '@chalkmark/scoring';
import {clamp, uniq} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {Stepper} from 'components/Stepper';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {useProgramMutation} from 'scenes/shared/program/useProgramMutation';
import {CategoryPicker} from 'scenes/shared/setup/CategoryPicker';
import {SetupDialog} from 'scenes/shared/setup/SetupDialog';

export function FillRoundDialog({
  round,
  onClose,
}: {
  round: Round;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {categories, gymnasts} = useProgram();
  const mutation = useProgramMutation();
  const squadIds = new Set<string | null>(round.squads.map(squad => squad.id));
  const [categoryIds, setCategoryIds] = useState(() => {
    const members = gymnasts.filter(gymnast => squadIds.has(gymnast.squadId));
    const initialGymnasts =
      members.length > 0
        ? members
        : gymnasts.filter(gymnast => !gymnast.squadId);
    return uniq(initialGymnasts.map(gymnast => gymnast.categoryId));
  });
  const [chosenSquadCount, setChosenSquadCount] = useState(
    round.squads.length || null,
  );

  const candidates = gymnasts.filter(gymnast =>
    categoryIds.includes(gymnast.categoryId),
  );
  const movedCount = candidates.filter(
    ({squadId}) => squadId && !squadIds.has(squadId),
  ).length;
  const minSquadCount = clamp(
    groupByCircuit(candidates, createCircuitLookup(categories)).length,
    1,
    MAX_SQUADS_PER_ROUND,
  );
  const maxSquadCount = clamp(candidates.length, 1, MAX_SQUADS_PER_ROUND);
  const squadCount = clamp(
    chosenSquadCount ?? suggestSquadCount(categories, candidates),
    minSquadCount,
    maxSquadCount,
  );

  function fillRound(): void {
    mutation.submit(
      ({repositories, competitionId}) =>
        repositories.schedule.fillRound({
          params: {competitionId, roundId: round.id},
          body: {
            categoryIds,
            squadCount,
            squadNamePrefix: t('terms.columns.squad'),
          },
        }),
      onClose,
    );
  }

  return (
    <SetupDialog
      title={t('schedule.fill.title')}
      subtitle={round.name}
      submitLabel={t('schedule.fill.confirm')}
      mutation={mutation}
      canSubmit={candidates.length > 0}
      onSubmit={fillRound}
      onClose={onClose}>
      {round.squads.length > 0 && (
        <Banner tone="warning" message={t('schedule.fill.replaces')} />
      )}
      <CategoryPicker value={categoryIds} onChange={setCategoryIds} />
      {movedCount > 0 && (
        <Banner
          tone="warning"
          message={t('schedule.fill.movedCount', {count: movedCount})}
        />
      )}
      <Stepper
        label={t('schedule.fill.squadCount')}
        hint={t('schedule.fill.size', {
          gymnasts: t('common.gymnastCount', {count: candidates.length}),
          size: Math.round(candidates.length / squadCount),
        })}
        min={minSquadCount}
        max={maxSquadCount}
        value={squadCount}
        onChange={setChosenSquadCount}
      />
      <Text variant="caption" tone="secondary">
        {t('schedule.fill.hint')}
      </Text>
    </SetupDialog>
  );
}
