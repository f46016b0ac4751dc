import type {ReactElement} from 'react';
import {useTranslation} from 'i18n';
import {formatGymnastLabel} from 'scenes/shared/formatting/formatGymnast';
import {DeleteDialog} from 'scenes/shared/setup/DeleteDialog';
import {ReorderDialog} from 'scenes/shared/setup/ReorderDialog';
import {AddMembersDialog} from './AddMembersDialog';
import {FillRoundDialog} from './FillRoundDialog';
import {MoveGymnastDialog} from './MoveGymnastDialog';
import {RoundDialog} from './RoundDialog';
import {SquadDialog} from './SquadDialog';
import type {ScheduleViewModel} from './useScheduleViewModel';

export function ScheduleDialogs({
  viewModel: {dialog, selectRound, setDialog},
}: {
  viewModel: ScheduleViewModel;
}): ReactElement | null {
  const {t} = useTranslation();
  const closeDialog = (): void => setDialog(null);
  if (!dialog) {
    return null;
  }
  switch (dialog.type) {
    case 'addRound':
      return (
        <RoundDialog round={null} onSaved={selectRound} onClose={closeDialog} />
      );
    case 'editRound':
      return (
        <RoundDialog
          round={dialog.round}
          onSaved={selectRound}
          onClose={closeDialog}
        />
      );
    case 'fillRound':
      return <FillRoundDialog round={dialog.round} onClose={closeDialog} />;
    case 'addSquad':
      return (
        <SquadDialog
          round={dialog.round}
          overview={null}
          onClose={closeDialog}
        />
      );
    case 'editSquad':
      return (
        <SquadDialog
          round={dialog.round}
          overview={dialog}
          onClose={closeDialog}
        />
      );
    case 'addMembers':
      return <AddMembersDialog squad={dialog.squad} onClose={closeDialog} />;
    case 'moveGymnast':
      return (
        <MoveGymnastDialog gymnast={dialog.gymnast} onClose={closeDialog} />
      );
    case 'reorderMembers':
      return (
        <ReorderDialog
          title={t('terms.columns.startOrder')}
          subtitle={dialog.squad.name}
          initialItems={dialog.members.map(gymnast => ({
            id: gymnast.id,
            name: formatGymnastLabel(t, gymnast),
          }))}
          createRequest={gymnastIds =>
            ({repositories, competitionId}) =>
              repositories.schedule.setStartOrder({
                params: {competitionId},
                body: {squadId: dialog.squad.id, gymnastIds},
              })
            }
          onClose={closeDialog}
        />
      );
    case 'deleteRound':
      return (
        <DeleteDialog
          name={dialog.round.name}
          message={t('schedule.round.deleteMessage')}
          request={({repositories, competitionId}) =>
            repositories.schedule.deleteRound({
              params: {competitionId, roundId: dialog.round.id},
            })
          }
          onClose={closeDialog}
        />
      );
    case 'deleteSquad':
      return (
        <DeleteDialog
          name={dialog.squad.name}
          message={t('schedule.squad.deleteMessage')}
          request={({repositories, competitionId}) =>
            repositories.schedule.deleteSquad({
              params: {competitionId, squadId: dialog.squad.id},
            })
          }
          onClose={closeDialog}
        />
      );
  }
}
