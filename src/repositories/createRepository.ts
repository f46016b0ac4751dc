import type {
  RouteDefinition,
  RouteRequest,
  RouteResponse,
  RouteTable,
} from '@chalkmark/contract';
import {mapValues} from 'es-toolkit';
import {
  sendRequest,
  type RequestOptions,
  type Transport,
  type UntypedRequest,
} from './sendRequest';

type RouteCall<Route extends RouteDefinition> =
  keyof RouteRequest<Route> extends never
    ? (options?: RequestOptions) => Promise<RouteResponse<Route>>
    : (
        request: RouteRequest<Route> & RequestOptions,
      ) => Promise<RouteResponse<Route>>;

/** One typed method per route. Each rejects with an `AppError`. */
export type Repository<Table extends RouteTable> = {
  [Name in keyof Table]: RouteCall<Table[Name]>;
};

export function createRepository<Table extends RouteTable>(
  table: Table,
  transport: Transport,
): Repository<Table> {
  return mapValues(
    table,
    route => (request?: UntypedRequest) =>
      sendRequest(transport, route, request),
  ) as Repository<Table>;
}
