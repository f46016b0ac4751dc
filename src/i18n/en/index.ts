import {TERMS} from '@chalkmark/terms';
import {audit} from './audit';
import {awards} from './awards';
import {categories} from './categories';
import {common} from './common';
import {competitions} from './competitions';
import {consoleMessages} from './console';
import {errors} from './errors';
import {exportsMessages} from './exports';
import {hall} from './hall';
import {judgeReport} from './judgeReport';
import {markEntry} from './markEntry';
import {markQueue} from './markQueue';
import {panels} from './panels';
import {paperEntry} from './paperEntry';
import {passes} from './passes';
import {progress} from './progress';
import {rankings} from './rankings';
import {results} from './results';
import {schedule} from './schedule';
import {scoreDetail} from './scoreDetail';
import {settings} from './settings';
import {setup} from './setup';
import {shared} from './shared';
import {signIn} from './signIn';
import {startList} from './startList';
import {startListImport} from './startListImport';
import {teams} from './teams';

export const en = {
  audit,
  awards,
  categories,
  common,
  competitions,
  console: consoleMessages,
  errors,
  exports: exportsMessages,
  hall,
  judgeReport,
  markEntry,
  markQueue,
  panels,
  paperEntry,
  passes,
  progress,
  rankings,
  results,
  schedule,
  scoreDetail,
  settings,
  setup,
  shared,
  signIn,
  startList,
  startListImport,
  teams,
  terms: TERMS.en,
};
