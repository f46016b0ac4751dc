import type {RouteTable} from './route';

export const apparatusErrors = {} as const;

export const apparatusRoutes = {} as const satisfies RouteTable;
