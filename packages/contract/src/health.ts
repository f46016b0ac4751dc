import type {RouteTable} from './route';

export const healthRoutes = {} as const satisfies RouteTable;
