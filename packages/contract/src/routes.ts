import {accountRoutes} from './accounts';
import {apparatusRoutes} from './apparatus';
import {auditRoutes} from './audit';
import {authRoutes} from './auth';
import {categoryRoutes} from './categories';
import {competitionRoutes} from './competitions';
import {correctionRoutes} from './corrections';
import {dashboardRoutes} from './dashboard';
import {deletionRoutes} from './deletion';
import {exportRoutes} from './exports';
import {gymnastRoutes} from './gymnasts';
import {healthRoutes} from './health';
import {importRoutes} from './imports';
import {markRoutes} from './marks';
import {passRoutes} from './passes';
import {programRoutes} from './program';
import {rankingRoutes} from './rankings';
import {resultRoutes} from './results';
import {routineRoutes} from './routines';
import {scheduleRoutes} from './schedule';
import {teamRoutes} from './teams';

/** Every REST route. It drives the server's checks, the repositories, the API description and the access test. */
export const routes = {
  ...accountRoutes,
  ...apparatusRoutes,
  ...auditRoutes,
  ...authRoutes,
  ...categoryRoutes,
  ...competitionRoutes,
  ...correctionRoutes,
  ...dashboardRoutes,
  ...deletionRoutes,
  ...exportRoutes,
  ...gymnastRoutes,
  ...healthRoutes,
  ...importRoutes,
  ...markRoutes,
  ...passRoutes,
  ...programRoutes,
  ...rankingRoutes,
  ...resultRoutes,
  ...routineRoutes,
  ...scheduleRoutes,
  ...teamRoutes,
};

export type RouteName = keyof typeof routes;
