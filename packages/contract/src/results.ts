import type {RouteTable} from './route';

export const resultErrors = {} as const;

export const resultRoutes = {} as const satisfies RouteTable;
