import type {RouteTable} from './route';

export const categoryErrors = {} as const;

export const categoryRoutes = {} as const satisfies RouteTable;
