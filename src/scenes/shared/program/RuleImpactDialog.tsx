import type {Thousandths} from '@chalkmark/scoring';
import type {ReactElement} from 'react';
import {ListRow} from 'components/ListRow';
import {ReasonDialog} from 'components/ReasonDialog';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {formatGymnastLabel} from 'scenes/shared/formatting/formatGymnast';
import {useProgram} from './ProgramProvider';
import type {ProgramMutation} from './useProgramMutation';

const MAX_LISTED_CHANGE_COUNT = 30;

interface Change {
  id: string;
  apparatusId: string | null;
  before: string;
  after: string;
}

function ChangeList({
  title,
  changes,
}: {
  title: string;
  changes: Change[];
}): ReactElement {
  const {t} = useTranslation();
  const program = useProgram();
  return (
    <Stack gap="xs">
      <Text variant="label" headingLevel={3}>
        {title}
      </Text>
      {changes
        .slice(0, MAX_LISTED_CHANGE_COUNT)
        .map(({id, apparatusId, before, after}, index) => {
          const gymnast = program.gymnastsById.get(id);
          return (
            <ListRow
              key={index}
              variant="plain"
              title={
                gymnast
                  ? formatGymnastLabel(t, gymnast)
                  : (program.teamsById.get(id)?.name ?? '')
              }
              subtitle={
                program.apparatusById.get(apparatusId ?? '')?.name ??
                t(gymnast ? 'terms.columns.allAround' : 'terms.columns.team')
              }
              trailing={
                <Text isNumeric>
                  {t('shared.ruleImpact.change', {before, after})}
                </Text>
              }
            />
          );
        })}
      {changes.length > MAX_LISTED_CHANGE_COUNT && (
        <Text tone="secondary">
          {t('shared.ruleImpact.more', {
            count: changes.length - MAX_LISTED_CHANGE_COUNT,
          })}
        </Text>
      )}
    </Stack>
  );
}

/** Shows which scores and ranks a change of rules would move, and asks for the reason. Inside a Dialog, render it as a child. */
export function RuleImpactDialog({
  mutation,
}: {
  mutation: ProgramMutation;
}): ReactElement | null {
  const {t, formatScore} = useTranslation();
  if (!mutation.reasonPrompt) {
    return null;
  }
  const {impact, confirm} = mutation.reasonPrompt;
  const formatTotal = (total: Thousandths | null): string =>
    total === null ? '–' : formatScore(total);
  const formatResult = (
    rank: number | null,
    total: Thousandths | null,
  ): string =>
    rank === null ? formatTotal(total) : `${rank}. (${formatTotal(total)})`;
  return (
    <ReasonDialog
      title={t('shared.ruleImpact.title')}
      message={t('errors.REASON_REQUIRED')}
      commonReasons={[
        t('shared.ruleImpact.wrongSetup'),
        t('shared.ruleImpact.juryDecision'),
      ]}
      confirmLabel={t('shared.ruleImpact.confirm')}
      error={mutation.errorMessage}
      isLoading={mutation.isPending}
      onConfirm={confirm}
      onClose={mutation.reset}>
      <ChangeList
        title={t('shared.ruleImpact.scoreCount', {count: impact.scores.length})}
        changes={impact.scores.map(score => ({
          id: score.gymnastId,
          apparatusId: score.apparatusId,
          before: formatTotal(score.totalBefore),
          after: formatTotal(score.totalAfter),
        }))}
      />
      <ChangeList
        title={t('shared.ruleImpact.rankCount', {count: impact.ranks.length})}
        changes={impact.ranks.map(rank => ({
          ...rank,
          before: formatResult(rank.rankBefore, rank.totalBefore),
          after: formatResult(rank.rankAfter, rank.totalAfter),
        }))}
      />
    </ReasonDialog>
  );
}
