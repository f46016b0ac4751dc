import type {CompetitionStatus} from '@chalkmark/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Layers from 'lucide-react-native/icons/layers';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UsersRound from 'lucide-react-native/icons/users-round';
import type {IconComponent} from 'components/types';
import {useTranslation, type TranslationKey} from 'i18n';
import {useSceneNavigation} from 'scenes/routes';
import {useProgram} from 'scenes/shared/program/ProgramProvider';

export const SETUP_SCENES = ['Categories', 'Schedule', 'Teams'] as const;

type LinkedScene =
  | (typeof SETUP_SCENES)[number]
  | 'Rankings'
  | 'PaperEntry'
  | 'AuditLog'
  | 'JudgeReport';

interface LinkDefinition {
  icon: IconComponent;
  labelKey: TranslationKey;
  /** The statuses in which the scene has nothing to offer. */
  hiddenStatuses?: CompetitionStatus[];
}

interface SceneLink<Scene> {
  scene: Scene;
  icon: IconComponent;
  label: string;
  onPress(): void;
}

const LINK_DEFINITIONS: Record<LinkedScene, LinkDefinition> = {
  Categories: {icon: Layers, labelKey: 'categories.title'},
  Schedule: {icon: CalendarClock, labelKey: 'schedule.title'},
  Teams: {icon: UsersRound, labelKey: 'teams.title'},
  Rankings: {
    icon: ListOrdered,
    labelKey: 'rankings.title',
    hiddenStatuses: ['draft'],
  },
  PaperEntry: {
    icon: ClipboardPen,
    labelKey: 'paperEntry.title',
    hiddenStatuses: ['draft', 'closed'],
  },
  AuditLog: {icon: ScrollText, labelKey: 'audit.title'},
  JudgeReport: {
    icon: Scale,
    labelKey: 'judgeReport.title',
    hiddenStatuses: ['draft'],
  },
};

/** Returns a link to each of `scenes` that is of use in the competition's status. */
export function useSceneLinks<Scene extends LinkedScene>(
  scenes: readonly Scene[],
): SceneLink<Scene>[] {
  const {t} = useTranslation();
  const navigation = useSceneNavigation();
  const {id: competitionId, status} = useProgram().competition;
  const openScene = (scene: LinkedScene): void =>
    navigation.navigate(scene, {competitionId});
  return scenes.flatMap(scene => {
    const {icon, labelKey, hiddenStatuses} = LINK_DEFINITIONS[scene];
    return hiddenStatuses?.includes(status)
      ? []
      : {scene, icon, label: t(labelKey), onPress: () => openScene(scene)};
  });
}
