import Activity from 'lucide-react-native/icons/activity';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type {ComponentType} from 'react';
import type {IconComponent} from 'components/types';
import type {CompetitionTab} from 'scenes/routes';
import {AccessTab} from './access';
import {ExportTab} from './export';
import {PanelsTab} from './panels';
import {ProgressTab} from './progress';
import {ResultsTab} from './results';
import {StartListTab} from './start-list';

export const TAB_DEFINITIONS: Record<
  CompetitionTab,
  {icon: IconComponent; Content: ComponentType}
> = {
  'start-list': {icon: Users, Content: StartListTab},
  panels: {icon: LayoutGrid, Content: PanelsTab},
  access: {icon: KeyRound, Content: AccessTab},
  progress: {icon: Activity, Content: ProgressTab},
  results: {icon: Trophy, Content: ResultsTab},
  export: {icon: Download, Content: ExportTab},
};
