// The scenes that only an administrator can open. web/vite.config.ts keeps this chunk out of the precache by its name.
export {AuditLogScene} from './audit-log';
export {AwardsScene} from './awards';
export {CategoriesScene} from './categories';
export {CompetitionDetailScene} from './competition-detail';
export {CompetitionListScene} from './competition-list';
export {JudgeReportScene} from './judge-report';
export {PaperEntryScene} from './paper-entry';
export {ScheduleScene} from './schedule';
export {StartListImportScene} from './start-list-import';
export {TeamsScene} from './teams';
