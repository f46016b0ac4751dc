import type {RouteTable} from './route';

export const accountErrors = {} as const;

export const accountRoutes = {} as const satisfies RouteTable;
