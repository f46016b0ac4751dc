import type {Round} from '@chalkmark/contract';
import {joinDetails} from '@chalkmark/terms';
import {sumBy} from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {Grid} from 'components/Grid';
import {Section} from 'components/Section';
import {Switch} from 'components/Switch';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {SetupCard} from 'scenes/shared/setup/SetupCard';
import {useIsEditable} from 'scenes/shared/setup/useIsEditable';
import {useStyles} from 'theme';
import {RotationPlan} from './RotationPlan';
import {SquadCard} from './SquadCard';
import {SquadMembers} from './SquadMembers';
import {createStyles} from './styles';
import type {ScheduleViewModel} from './useScheduleViewModel';

export function RoundView({
  round,
  viewModel,
}: {
  round: Round;
  viewModel: ScheduleViewModel;
}): ReactElement {
  const {t, formatDay} = useTranslation();
  const styles = useStyles(createStyles);
  const isEditable = useIsEditable();
  const hasGymnasts = useProgram().gymnasts.length > 0;
  const {squads, conflicts, unassignedGymnasts, setDialog} = viewModel;
  const hasSquads = squads.length > 0;
  return (
    <>
      <SetupCard
        variant="accent"
        title={round.name}
        subtitle={joinDetails(
          formatDay(round.date),
          round.startTime,
          t('common.gymnastCount', {
            count: sumBy(squads, ({members}) => members.length),
          }),
        )}
        buttons={[
          {
            label: t('schedule.fill.title'),
            icon: Shuffle,
            variant: hasSquads ? 'secondary' : 'primary',
            isDisabled: !hasGymnasts,
            onPress: () => setDialog({type: 'fillRound', round}),
          },
          {
            label: t('schedule.squad.add'),
            icon: Plus,
            onPress: () => setDialog({type: 'addSquad', round}),
          },
        ]}
        menuActions={[
          {
            label: t('schedule.round.edit'),
            icon: Pencil,
            onPress: () => setDialog({type: 'editRound', round}),
          },
          {
            label: t('common.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => setDialog({type: 'deleteRound', round}),
          },
        ]}>
        {hasSquads ? (
          <Switch
            label={t('schedule.round.rotateOrder')}
            hint={t('schedule.round.rotateOrderHint')}
            error={viewModel.errorMessage}
            value={round.isStartOrderRotated}
            isDisabled={!isEditable}
            onChange={value => viewModel.setIsStartOrderRotated(round, value)}
            style={styles.setting}
          />
        ) : (
          <Text tone="secondary">
            {t(
              hasGymnasts
                ? 'schedule.round.noSquads'
                : 'schedule.round.noGymnasts',
            )}
          </Text>
        )}
      </SetupCard>
      <RotationPlan squads={squads} conflicts={conflicts} />
      {hasSquads && (
        <Section title={t('schedule.squads')}>
          <Grid minColumnWidth={330}>
            {squads.map(overview => (
              <SquadCard
                key={overview.squad.id}
                round={round}
                overview={overview}
                onOpenDialog={setDialog}
              />
            ))}
            {unassignedGymnasts.length > 0 && (
              <SetupCard
                title={t('schedule.unassigned.title')}
                subtitle={`${t('common.gymnastCount', {count: unassignedGymnasts.length})} · ${t('schedule.unassigned.hint')}`}>
                <SquadMembers
                  members={unassignedGymnasts}
                  onOpenDialog={setDialog}
                />
              </SetupCard>
            )}
          </Grid>
        </Section>
      )}
    </>
  );
}
