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
    default: (await import('./secondaryScenes')).AccountCodeScene,
  })),
  Settings: lazy(async () => ({
    default: (await import('./secondaryScenes')).SettingsScene,
  })),
  AccountDeletion: lazy(async () => ({
    default: (await import('./secondaryScenes')).AccountDeletionScene,
  })),
  CompetitionList: lazy(async () => ({
    default: (await import('./adminScenes')).CompetitionListScene,
  })),
  CompetitionDetail: lazy(async () => ({
    default: (await import('./adminScenes')).CompetitionDetailScene,
  })),
  StartListImport: lazy(async () => ({
    default: (await import('./adminScenes')).StartListImportScene,
  })),
  Categories: lazy(async () => ({
    default: (await import('./adminScenes')).CategoriesScene,
  })),
  Schedule: lazy(async () => ({
    default: (await import('./adminScenes')).ScheduleScene,
  })),
  Teams: lazy(async () => ({
    default: (await import('./adminScenes')).TeamsScene,
  })),
  ScoreDetail: lazy(async () => ({
    default: (await import('./secondaryScenes')).ScoreDetailScene,
  })),
  PaperEntry: lazy(async () => ({
    default: (await import('./adminScenes')).PaperEntryScene,
  })),
  AuditLog: lazy(async () => ({
    default: (await import('./adminScenes')).AuditLogScene,
  })),
  JudgeReport: lazy(async () => ({
    default: (await import('./adminScenes')).JudgeReportScene,
  })),
  Rankings: lazy(async () => ({
    default: (await import('./secondaryScenes')).RankingsScene,
  })),
  HallScreen: lazy(async () => ({
    default: (await import('./secondaryScenes')).HallScreenScene,
  })),
  Awards: lazy(async () => ({
    default: (await import('./adminScenes')).AwardsScene,
  })),
};
