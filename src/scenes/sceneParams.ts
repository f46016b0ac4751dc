import type {Field, RoutineKey} from '@chalkmark/scoring';

export const COMPETITION_TABS = [
  'start-list',
  'panels',
  'access',
  'progress',
  'results',
  'export',
] as const;
export type CompetitionTab = (typeof COMPETITION_TABS)[number];

interface CompetitionParams {
  competitionId: string;
}

export type SceneParams = {
  SignIn: undefined;
  AccountCode: {step?: 'request' | 'redeem'} | undefined;
  OrphanedMarks: undefined;
  Settings: undefined;
  AccountDeletion: undefined;
  CompetitionList: undefined;
  CompetitionDetail: CompetitionParams & {tab?: CompetitionTab};
  StartListImport: CompetitionParams;
  Categories: CompetitionParams;
  Schedule: CompetitionParams;
  Teams: CompetitionParams;
  ScoreDetail: CompetitionParams & RoutineKey;
  PaperEntry: CompetitionParams & {apparatusId?: string};
  AuditLog: CompetitionParams & {gymnastId?: string};
  JudgeReport: CompetitionParams;
  Rankings: CompetitionParams & {rankingId?: string; apparatusId?: string};
  HallScreen: CompetitionParams;
  Awards: CompetitionParams & {rankingId: string; apparatusId?: string};
  JudgeConsole: undefined;
  /** In `single` mode the scene closes after sending, instead of opening the next routine. */
  MarkEntry: Omit<RoutineKey, 'apparatusId'> & {field?: Field; mode?: 'single'};
  MarkQueue: undefined;
};

export type SceneName = keyof SceneParams;
