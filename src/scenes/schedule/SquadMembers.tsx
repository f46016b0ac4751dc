import type {Gymnast} from '@chalkmark/contract';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type {ReactElement} from 'react';
import {IconButton} from 'components/IconButton';
import {useTranslation} from 'i18n';
import {formatGymnastLabel} from 'scenes/shared/formatting/formatGymnast';
import {MemberList} from 'scenes/shared/setup/MemberList';
import {useIsEditable} from 'scenes/shared/setup/useIsEditable';
import type {ScheduleDialog} from './useScheduleViewModel';

interface SquadMembersProps {
  members: readonly Gymnast[];
  onOpenDialog: (dialog: ScheduleDialog) => void;
}

export function SquadMembers({
  members,
  onOpenDialog,
}: SquadMembersProps): ReactElement {
  const {t} = useTranslation();
  const isEditable = useIsEditable();
  return (
    <MemberList
      members={members}
      renderAction={gymnast =>
        isEditable && (
          <IconButton
            icon={ArrowRightLeft}
            tone="secondary"
            label={`${t('schedule.move.title')}: ${formatGymnastLabel(t, gymnast)}`}
            onPress={() => onOpenDialog({type: 'moveGymnast', gymnast})}
          />
        )
      }
    />
  );
}
