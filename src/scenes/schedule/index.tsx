import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type {ReactElement} from 'react';
import {EmptyState} from 'components/EmptyState';
import {useTranslation} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {RecordSwitcher} from 'scenes/shared/setup/RecordSwitcher';
import {SetupScreen} from 'scenes/shared/setup/SetupScreen';
import {useIsEditable} from 'scenes/shared/setup/useIsEditable';
import {RoundView} from './RoundView';
import {ScheduleDialogs} from './ScheduleDialogs';
import {useScheduleViewModel} from './useScheduleViewModel';

export function ScheduleScene(): ReactElement {
  const {t} = useTranslation();
  const {rounds} = useProgram();
  const isEditable = useIsEditable();
  const viewModel = useScheduleViewModel();
  const {round, selectRound, setDialog} = viewModel;
  const addAction = {
    label: t('schedule.round.add'),
    onPress: () => setDialog({type: 'addRound'}),
  };
  return (
    <SetupScreen title={t('schedule.title')} width="wide">
      {round ? (
        <>
          <RecordSwitcher
            label={t('terms.columns.round')}
            records={rounds}
            value={round.id}
            onChange={selectRound}
            addAction={addAction}
          />
          <RoundView round={round} viewModel={viewModel} />
        </>
      ) : (
        <EmptyState
          icon={CalendarClock}
          title={t('schedule.empty.title')}
          message={t('schedule.empty.message')}
          primaryAction={isEditable ? addAction : undefined}
        />
      )}
      <ScheduleDialogs viewModel={viewModel} />
    </SetupScreen>
  );
}
