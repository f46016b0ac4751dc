import type {
  RouteDefinition,
  RouteRequest,
  RouteResponse,
  RouteTable,
} from '@chalkmark/contract';
import type {Principal} from '../auth/principal';
import type {ServerContext} from '../context';

/** The validated request. By now the role and the `competitionId` parameter have been authorised. */
export type HandlerRequest<Route extends RouteDefinition> =
  RouteRequest<Route> & {
    principal: Route['roles'] extends 'public' ? null : Principal;
    ipAddress: string;
  };

export type Handlers<Table extends RouteTable> = {
  [Name in keyof Table]: (
    request: HandlerRequest<Table[Name]>,
    context: ServerContext,
  ) => Promise<RouteResponse<Table[Name]>>;
};
