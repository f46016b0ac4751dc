import {listDates, type Pass} from '@chalkmark/contract';
import {joinDetails} from '@chalkmark/terms';
import {isEqual} from 'es-toolkit';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {ActionMenu, type MenuAction} from 'components/ActionMenu';
import {ListRow} from 'components/ListRow';
import {StatusPill, type StatusAppearance} from 'components/StatusPill';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {formatPassLabel} from 'scenes/shared/formatting/formatPassLabel';
import {useProgram} from 'scenes/shared/program/ProgramProvider';
import {formatPassRights, formatValidDays} from './formatPass';
import {getPassState, type PassState} from './passState';
import type {AccessDialog} from './useAccessViewModel';

const STATE_APPEARANCES: Record<PassState, StatusAppearance> = {
  revoked: {tone: 'neutral', icon: Ban},
  expired: {tone: 'warning', icon: CalendarX},
  notValidToday: {tone: 'neutral', icon: CalendarClock},
  online: {tone: 'success', icon: Wifi},
  offline: {tone: 'warning', icon: WifiOff},
  unused: {tone: 'neutral', icon: CircleDashed},
};

export function PassRow({
  pass,
  openDialog,
}: {
  pass: Pass;
  openDialog(dialog: AccessDialog): void;
}): ReactElement {
  const translator = useTranslation();
  const {t, formatDateTime} = translator;
  const program = useProgram();
  const {status} = program.competition;
  const label = formatPassLabel(t, pass);
  const state = getPassState(pass, status === 'live');
  const hasOwnDays = !isEqual(pass.validDays, listDates(program.competition));
  const actions: MenuAction[] = [
    {
      label: t('common.edit'),
      icon: Pencil,
      onPress: () => openDialog({name: 'edit', pass}),
    },
    {
      label: t('passes.reset.action', {count: 1}),
      hint: t('passes.reset.hint'),
      icon: KeyRound,
      onPress: () => openDialog({name: 'resetPasswords', passes: [pass]}),
    },
    {
      label: t('passes.revoke.action'),
      icon: Ban,
      isDestructive: true,
      onPress: () => openDialog({name: 'revoke', pass}),
    },
  ];
  return (
    <ListRow
      testID="pass-row"
      title={label}
      subtitle={joinDetails(
        formatPassRights(t, program, pass),
        hasOwnDays && formatValidDays(translator, pass.validDays),
      )}
      isMuted={pass.revoked}
      trailing={
        status !== 'closed' && (
          <StatusPill
            {...STATE_APPEARANCES[state]}
            label={t(`passes.states.${state}`)}
          />
        )
      }
      actions={
        !pass.revoked &&
        status !== 'closed' && (
          <ActionMenu key={pass.id} title={label} actions={actions} />
        )
      }>
      {pass.lastContactAt !== null && !pass.isOnline && (
        <Text variant="caption" tone="secondary">
          {t('passes.lastContact', {time: formatDateTime(pass.lastContactAt)})}
        </Text>
      )}
    </ListRow>
  );
}
