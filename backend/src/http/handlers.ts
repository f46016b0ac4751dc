import type {routes} from '@chalkmark/contract';
import {accountHandlers} from '../accounts/routes';
import {apparatusHandlers} from '../apparatus/routes';
import {auditHandlers} from '../audit/routes';
import {authHandlers} from '../auth/routes';
import {categoryHandlers} from '../categories/routes';
import {competitionHandlers} from '../competitions/routes';
import {correctionHandlers} from '../corrections/routes';
import {dashboardHandlers} from '../dashboard/routes';
import {deletionHandlers} from '../deletion/routes';
import {exportHandlers} from '../exports/routes';
import {gymnastHandlers} from '../gymnasts/routes';
import {healthHandlers} from '../health/routes';
import {importHandlers} from '../imports/routes';
import {markHandlers} from '../marks/routes';
import {passHandlers} from '../passes/routes';
import {programHandlers} from '../program/routes';
import {rankingHandlers} from '../rankings/routes';
import {resultHandlers} from '../results/routes';
import {routineHandlers} from '../routines/routes';
import {scheduleHandlers} from '../schedule/routes';
import {teamHandlers} from '../teams/routes';
import type {Handlers} from './handlerTypes';

export const handlers: Handlers<typeof routes> = {
  ...accountHandlers,
  ...apparatusHandlers,
  ...auditHandlers,
  ...authHandlers,
  ...categoryHandlers,
  ...competitionHandlers,
  ...correctionHandlers,
  ...dashboardHandlers,
  ...deletionHandlers,
  ...exportHandlers,
  ...gymnastHandlers,
  ...healthHandlers,
  ...importHandlers,
  ...markHandlers,
  ...passHandlers,
  ...programHandlers,
  ...rankingHandlers,
  ...resultHandlers,
  ...routineHandlers,
  ...scheduleHandlers,
  ...teamHandlers,
};
