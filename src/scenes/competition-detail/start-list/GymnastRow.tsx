import type {Gymnast} from '@chalkmark/contract';
import {joinDetails} from '@chalkmark/terms';
import {compact} from 'es-toolkit';
import Eraser from 'lucide-react-native/icons/eraser';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type {ReactElement} from 'react';
import {ActionMenu} from 'components/ActionMenu';
import {ListRow} from 'components/ListRow';
import {NumberTile} from 'components/NumberTile';
import {StatusPill} from 'components/StatusPill';
import type {IconComponent} from 'components/types';
import {useTranslation} from 'i18n';
import {
  formatGymnastLabel,
  formatGymnastName,
} from 'scenes/shared/formatting/formatGymnast';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import type {GymnastAction} from './useStartListViewModel';

const ACTION_ICONS: Record<GymnastAction, IconComponent> = {
  edit: Pencil,
  withdraw: UserMinus,
  reinstate: Undo2,
  showAuditLog: ScrollText,
  delete: Trash,
  erase: Eraser,
};

interface GymnastRowProps {
  gymnast: Gymnast;
  squadLabel: string | undefined;
  canEdit: boolean;
  onAction: (action: GymnastAction, gymnast: Gymnast) => void;
}

function listActions(gymnast: Gymnast, canEdit: boolean): GymnastAction[] {
  const isErased = gymnast.lastName === '';
  return compact<GymnastAction | false>([
    canEdit && 'edit',
    canEdit && (gymnast.isWithdrawn ? 'reinstate' : 'withdraw'),
    'showAuditLog',
    canEdit && 'delete',
    !isErased && 'erase',
  ]);
}

export function GymnastRow({
  gymnast,
  squadLabel,
  canEdit,
  onAction,
}: GymnastRowProps): ReactElement {
  const {t} = useTranslation();
  const team = useProgram().teamsById.get(gymnast.teamId ?? '');
  const {isWithdrawn, isGuest, isHidden} = gymnast;
  return (
    <ListRow
      leading={<NumberTile value={gymnast.startNo} />}
      title={formatGymnastName(t, gymnast)}
      subtitle={joinDetails(
        gymnast.clubName,
        gymnast.birthYear,
        squadLabel,
        team?.name !== gymnast.clubName && team?.name,
      )}
      isMuted={isWithdrawn}
      onPress={canEdit ? () => onAction('edit', gymnast) : undefined}
      trailing={
        (isWithdrawn || isGuest || isHidden) && (
          <>
            {isWithdrawn && <StatusPill status="withdrawn" />}
            {isGuest && <StatusPill status="guest" />}
            {isHidden && (
              <StatusPill
                tone="neutral"
                icon={EyeOff}
                label={t('startList.hidden')}
              />
            )}
          </>
        )
      }
      actions={
        <ActionMenu
          // Closes an open menu if the list recycles this row for another gymnast.
          key={gymnast.id}
          title={formatGymnastLabel(t, gymnast)}
          actions={listActions(gymnast, canEdit).map(action => ({
            label: t(`startList.actions.${action}`),
            icon: ACTION_ICONS[action],
            isDestructive: action === 'delete' || action === 'erase',
            onPress: () => onAction(action, gymnast),
          }))}
        />
      }
    />
  );
}
