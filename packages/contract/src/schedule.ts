import type {RouteTable} from './route';

export const scheduleErrors = {} as const;

export const scheduleRoutes = {} as const satisfies RouteTable;
