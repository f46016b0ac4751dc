import type {RouteTable} from './route';

export const dashboardRoutes = {} as const satisfies RouteTable;
