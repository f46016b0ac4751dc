import type {Role} from '@chalkmark/contract';
import {useNavigation, type PathConfigMap} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {SceneName, SceneParams} from './sceneParams';

export * from './sceneParams';

export type SceneProps<Name extends SceneName> = NativeStackScreenProps<
  SceneParams,
  Name
>;

const COMPETITION_PATH = 'competitions/:competitionId';

export const SCENE_PATHS: Required<PathConfigMap<SceneParams>> = {
  SignIn: 'sign-in',
  AccountCode: 'account-code',
  OrphanedMarks: 'marks-on-this-device',
  Settings: 'settings',
  AccountDeletion: 'settings/deletion',
  CompetitionList: 'competitions',
  CompetitionDetail: `${COMPETITION_PATH}/:tab?`,
  StartListImport: `${COMPETITION_PATH}/import`,
  Categories: `${COMPETITION_PATH}/categories`,
  Schedule: `${COMPETITION_PATH}/rounds`,
  Teams: `${COMPETITION_PATH}/teams`,
  ScoreDetail: {
    path: `${COMPETITION_PATH}/routines/:gymnastId/:apparatusId/:attempt`,
    parse: {attempt: Number},
  },
  PaperEntry: `${COMPETITION_PATH}/paper-slips`,
  AuditLog: `${COMPETITION_PATH}/audit-log`,
  JudgeReport: `${COMPETITION_PATH}/judges-report`,
  Rankings: `${COMPETITION_PATH}/rankings`,
  HallScreen: `${COMPETITION_PATH}/hall`,
  Awards: `${COMPETITION_PATH}/awards/:rankingId`,
  JudgeConsole: 'console',
  MarkEntry: {path: 'console/:gymnastId/:attempt', parse: {attempt: Number}},
  MarkQueue: 'waiting-marks',
};

const JUDGE_SCENES = [
  'JudgeConsole',
  'MarkEntry',
  'MarkQueue',
  'Rankings',
  'Settings',
  'AccountDeletion',
] as const;

/** The scenes that each role can open. The first is its home. */
export const SCENES_BY_ROLE: Record<
  Role | 'signedOut',
  readonly [SceneName, ...SceneName[]]
> = {
  signedOut: ['SignIn', 'AccountCode', 'OrphanedMarks'],
  admin: [
    'CompetitionList',
    'CompetitionDetail',
    'StartListImport',
    'Categories',
    'Schedule',
    'Teams',
    'ScoreDetail',
    'PaperEntry',
    'AuditLog',
    'JudgeReport',
    'Rankings',
    'HallScreen',
    'Awards',
    'Settings',
    'AccountDeletion',
  ],
  judge: JUDGE_SCENES,
  panelHead: [...JUDGE_SCENES, 'ScoreDetail'],
  viewer: ['Rankings', 'HallScreen', 'Settings', 'AccountDeletion'],
};

export function useSceneNavigation(): NativeStackNavigationProp<SceneParams> {
  return useNavigation<NativeStackNavigationProp<SceneParams>>();
}
