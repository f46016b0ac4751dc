import {accountsErrors} from './accounts';
import {competitionsErrors} from './competitions';
import {coreErrors} from './core';
import {exportsErrors} from './exports';
import {resultsErrors} from './results';
import {setupErrors} from './setup';
import {startListErrors} from './startList';

export const errors = {
  ...accountsErrors,
  ...competitionsErrors,
  ...coreErrors,
  ...exportsErrors,
  ...resultsErrors,
  ...setupErrors,
  ...startListErrors,
};
