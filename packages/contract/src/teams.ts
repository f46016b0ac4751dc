import type {RouteTable} from './route';

export const teamErrors = {} as const;

export const teamRoutes = {} as const satisfies RouteTable;
