// The scenes that need no administrator's rights, and that a judge does not need to send a mark.
export {AccountCodeScene} from './account-code';
export {AccountDeletionScene} from './account-deletion';
export {HallScreenScene} from './hall-screen';
export {RankingsScene} from './rankings';
export {ScoreDetailScene} from './score-detail';
export {SettingsScene} from './settings';
