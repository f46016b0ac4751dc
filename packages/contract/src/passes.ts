import type {RouteTable} from './route';

export const passErrors = {} as const;

export const passRoutes = {} as const satisfies RouteTable;
