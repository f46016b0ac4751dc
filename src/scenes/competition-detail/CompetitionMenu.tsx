import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import type {ReactElement} from 'react';
import {ActionMenu, type MenuAction} from 'components/ActionMenu';
import {useTranslation} from 'i18n';
import {useSceneNavigation} from 'scenes/routes';
import type {CompetitionDetailViewModel} from './useCompetitionDetailViewModel';

/** `hiddenStatuses` lists the statuses in which the scene has nothing to offer. */
const SCENE_LINKS = [
  {name: 'Rankings', icon: ListOrdered, hiddenStatuses: []},
  {name: 'Categories', icon: Tags, hiddenStatuses: []},
  {name: 'Schedule', icon: CalendarClock, hiddenStatuses: []},
  {name: 'Teams', icon: UsersRound, hiddenStatuses: []},
  {name: 'PaperEntry', icon: ClipboardPen, hiddenStatuses: ['draft', 'closed']},
  {name: 'AuditLog', icon: ScrollText, hiddenStatuses: []},
  {name: 'JudgeReport', icon: Scale, hiddenStatuses: ['draft']},
] as const;

export function CompetitionMenu({
  competition: {id: competitionId, name: title, status, isAnonymised},
  openDialog,
}: Pick<
  CompetitionDetailViewModel,
  'competition' | 'openDialog'
>): ReactElement {
  const {t} = useTranslation();
  const navigation = useSceneNavigation();
  const actions: MenuAction[] = SCENE_LINKS.filter(link =>
    link.hiddenStatuses.every(hiddenStatus => hiddenStatus !== status),
  ).map(({name, icon}) => ({
    label: t(`competitions.menu.${name}`),
    icon,
    onPress: () => navigation.navigate(name, {competitionId}),
  }));
  if (status !== 'closed') {
    actions.push({
      label: t('competitions.edit'),
      icon: Pencil,
      onPress: () => openDialog('edit'),
    });
  }
  actions.push({
    label: t('shared.settings'),
    icon: Settings,
    onPress: () => navigation.navigate('Settings'),
  });
  if (status === 'draft') {
    actions.push({
      label: t('competitions.delete.action'),
      icon: Trash,
      isDestructive: true,
      onPress: () => openDialog('delete'),
    });
  }
  if (status === 'closed' && !isAnonymised) {
    actions.push({
      label: t('competitions.anonymise.action'),
      icon: EyeOff,
      isDestructive: true,
      onPress: () => openDialog('anonymise'),
    });
  }
  return (
    <ActionMenu
      title={title}
      label={t('competitions.menu.label')}
      actions={actions}
    />
  );
}
