import {lazy, type ComponentType} from 'react';
import {JudgeConsoleScene} from './judge-console';
import {MarkEntryScene} from './mark-entry';
import {MarkQueueScene} from './mark-queue';
import {OrphanedMarksScene} from './orphaned-marks';
import {SignInScene} from './sign-in';
import type {SceneName, SceneProps} from './routes';

/** What a judge needs is in the first bundle. The browser loads the other scenes on demand. */
export const SCENE_COMPONENTS: {
  [Name in SceneName]: ComponentType<SceneProps<Name>>;
} = {
  SignIn: SignInScene,
  OrphanedMarks: OrphanedMarksScene,
  JudgeConsole: JudgeConsoleScene,
  MarkEntry: MarkEntryScene,
  MarkQueue: MarkQueueScene,
  AccountCode: lazy(async () => ({
    default: (await import('./account-code')).AccountCodeScene,
  })),
  Settings: lazy(async () => ({
    default: (await import('./settings')).SettingsScene,
  })),
  AccountDeletion: lazy(async () => ({
    default: (await import('./account-deletion')).AccountDeletionScene,
  })),
  CompetitionList: lazy(async () => ({
    default: (await import('./competition-list')).CompetitionListScene,
  })),
  CompetitionDetail: lazy(async () => ({
    default: (await import('./competition-detail')).CompetitionDetailScene,
  })),
  StartListImport: lazy(async () => ({
    default: (await import('./start-list-import')).StartListImportScene,
  })),
  Categories: lazy(async () => ({
    default: (await import('./categories')).CategoriesScene,
  })),
  Schedule: lazy(async () => ({
    default: (await import('./schedule')).ScheduleScene,
  })),
  Teams: lazy(async () => ({default: (await import('./teams')).TeamsScene})),
  ScoreDetail: lazy(async () => ({
    default: (await import('./score-detail')).ScoreDetailScene,
  })),
  PaperEntry: lazy(async () => ({
    default: (await import('./paper-entry')).PaperEntryScene,
  })),
  AuditLog: lazy(async () => ({
    default: (await import('./audit-log')).AuditLogScene,
  })),
  JudgeReport: lazy(async () => ({
    default: (await import('./judge-report')).JudgeReportScene,
  })),
  Rankings: lazy(async () => ({
    default: (await import('./rankings')).RankingsScene,
  })),
  HallScreen: lazy(async () => ({
    default: (await import('./hall-screen')).HallScreenScene,
  })),
  Awards: lazy(async () => ({default: (await import('./awards')).AwardsScene})),
};
