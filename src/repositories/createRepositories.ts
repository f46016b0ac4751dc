import {
  accountRoutes,
  apparatusRoutes,
  auditRoutes,
  authRoutes,
  categoryRoutes,
  competitionRoutes,
  correctionRoutes,
  dashboardRoutes,
  deletionRoutes,
  exportRoutes,
  gymnastRoutes,
  importRoutes,
  markRoutes,
  passRoutes,
  programRoutes,
  rankingRoutes,
  resultRoutes,
  routineRoutes,
  scheduleRoutes,
  teamRoutes,
} from '@chalkmark/contract';
import {mapValues} from 'es-toolkit';
import {createRepository, type Repository} from './createRepository';
import type {Transport} from './sendRequest';

const ROUTE_TABLES = {
  accounts: accountRoutes,
  apparatus: apparatusRoutes,
  audit: auditRoutes,
  auth: authRoutes,
  categories: categoryRoutes,
  competitions: competitionRoutes,
  corrections: correctionRoutes,
  dashboard: dashboardRoutes,
  deletion: deletionRoutes,
  exports: exportRoutes,
  gymnasts: gymnastRoutes,
  imports: importRoutes,
  marks: markRoutes,
  passes: passRoutes,
  program: programRoutes,
  rankings: rankingRoutes,
  results: resultRoutes,
  routines: routineRoutes,
  schedule: scheduleRoutes,
  teams: teamRoutes,
};

export type Repositories = {
  [Subject in keyof typeof ROUTE_TABLES]: Repository<
    (typeof ROUTE_TABLES)[Subject]
  >;
};

export function createRepositories(transport: Transport): Repositories {
  return mapValues(ROUTE_TABLES, table =>
    createRepository(table, transport),
  ) as Repositories;
}
