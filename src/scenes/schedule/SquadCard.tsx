import type {Round} from '@chalkmark/contract';
import {joinDetails} from '@chalkmark/terms';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'i18n';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {SetupCard} from 'scenes/shared/setup/SetupCard';
import {SquadMembers} from './SquadMembers';
import type {ScheduleDialog, SquadOverview} from './useScheduleViewModel';

interface SquadCardProps {
  round: Round;
  overview: SquadOverview;
  onOpenDialog: (dialog: ScheduleDialog) => void;
}

export function SquadCard({
  round,
  overview,
  onOpenDialog,
}: SquadCardProps): ReactElement {
  const {t} = useTranslation();
  const {apparatusById} = useProgram();
  const {
    squad,
    members,
    rotations: [firstRotation],
  } = overview;
  const firstApparatus = apparatusById.get(firstRotation?.apparatusId ?? '');
  const subject = {...overview, round};
  return (
    <SetupCard
      title={squad.name}
      subtitle={joinDetails(
        t('common.gymnastCount', {count: members.length}),
        firstRotation &&
          t('schedule.squad.start', {
            name: firstApparatus?.name ?? t('schedule.plan.rest'),
          }),
      )}
      buttons={[
        {
          label: t('schedule.squad.addMembers'),
          icon: UserRoundPlus,
          onPress: () => onOpenDialog({...subject, type: 'addMembers'}),
        },
      ]}
      menuActions={[
        {
          label: t('schedule.squad.edit'),
          hint: t('schedule.squad.editHint'),
          icon: Pencil,
          onPress: () => onOpenDialog({...subject, type: 'editSquad'}),
        },
        {
          label: t('terms.columns.startOrder'),
          icon: ArrowUpDown,
          isDisabled: members.length < 2,
          onPress: () => onOpenDialog({...subject, type: 'reorderMembers'}),
        },
        {
          label: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: () => onOpenDialog({...subject, type: 'deleteSquad'}),
        },
      ]}>
      <SquadMembers members={members} onOpenDialog={onOpenDialog} />
    </SetupCard>
  );
}
