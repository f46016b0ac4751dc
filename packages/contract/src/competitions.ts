import type {RouteTable} from './route';

export const competitionErrors = {} as const;

export const competitionRoutes = {} as const satisfies RouteTable;
