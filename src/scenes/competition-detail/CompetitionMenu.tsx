import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {ActionMenu, type MenuAction} from 'components/ActionMenu';
import {useTranslation} from 'i18n';
import {useSceneNavigation} from 'scenes/routes';
import type {CompetitionDetailViewModel} from './useCompetitionDetailViewModel';
import {SETUP_SCENES, useSceneLinks} from './useSceneLinks';

export function CompetitionMenu({
  competition: {name: title, status, isAnonymised},
  openDialog,
}: Pick<
  CompetitionDetailViewModel,
  'competition' | 'openDialog'
>): ReactElement {
  const {t} = useTranslation();
  const navigation = useSceneNavigation();
  const actions: MenuAction[] = useSceneLinks([
    ...SETUP_SCENES,
    'Rankings',
    'PaperEntry',
    'AuditLog',
    'JudgeReport',
  ]);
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
