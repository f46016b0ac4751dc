import type {RouteTable} from './route';

export const deletionErrors = {} as const;

export const deletionRoutes = {} as const satisfies RouteTable;
