import type {ComponentType} from 'react';
import {createLazyComponent} from 'components/ErrorBoundary';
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
  AccountCode: createLazyComponent(
    async () => (await import('./secondaryScenes')).AccountCodeScene,
  ),
  Settings: createLazyComponent(
    async () => (await import('./secondaryScenes')).SettingsScene,
  ),
  AccountDeletion: createLazyComponent(
    async () => (await import('./secondaryScenes')).AccountDeletionScene,
  ),
  CompetitionList: createLazyComponent(
    async () => (await import('./adminScenes')).CompetitionListScene,
  ),
  CompetitionDetail: createLazyComponent(
    async () => (await import('./adminScenes')).CompetitionDetailScene,
  ),
  StartListImport: createLazyComponent(
    async () => (await import('./adminScenes')).StartListImportScene,
  ),
  Categories: createLazyComponent(
    async () => (await import('./adminScenes')).CategoriesScene,
  ),
  Schedule: createLazyComponent(
    async () => (await import('./adminScenes')).ScheduleScene,
  ),
  Teams: createLazyComponent(
    async () => (await import('./adminScenes')).TeamsScene,
  ),
  ScoreDetail: createLazyComponent(
    async () => (await import('./secondaryScenes')).ScoreDetailScene,
  ),
  PaperEntry: createLazyComponent(
    async () => (await import('./adminScenes')).PaperEntryScene,
  ),
  AuditLog: createLazyComponent(
    async () => (await import('./adminScenes')).AuditLogScene,
  ),
  JudgeReport: createLazyComponent(
    async () => (await import('./adminScenes')).JudgeReportScene,
  ),
  Rankings: createLazyComponent(
    async () => (await import('./secondaryScenes')).RankingsScene,
  ),
  HallScreen: createLazyComponent(
    async () => (await import('./secondaryScenes')).HallScreenScene,
  ),
  Awards: createLazyComponent(
    async () => (await import('./adminScenes')).AwardsScene,
  ),
};
