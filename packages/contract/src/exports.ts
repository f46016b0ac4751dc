import type {RouteTable} from './route';

export const exportErrors = {} as const;

export const exportRoutes = {} as const satisfies RouteTable;
