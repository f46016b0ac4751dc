import type {RouteTable} from './route';

export const gymnastErrors = {} as const;

export const gymnastRoutes = {} as const satisfies RouteTable;
