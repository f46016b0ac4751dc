import type {RouteTable} from './route';

export const importErrors = {} as const;

export const importRoutes = {} as const satisfies RouteTable;
