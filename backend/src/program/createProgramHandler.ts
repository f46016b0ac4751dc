import type {IndexedProgram} from '@chalkmark/contract';
import type {Principal} from '../auth/principal';
import type {ServerContext} from '../context';
import {changeProgram} from './changeProgram';
import {
  getCompetitionScope,
  type CompetitionTransaction,
} from './competitionTransaction';

interface ProgramRequest {
  principal: Principal;
  params: {competitionId: string};
  body?: {reason?: string; [key: string]: unknown};
}

/** Creates a route handler that runs `work` in `changeProgram`, with the `reason` of the request's body. */
export function createProgramHandler<Request extends ProgramRequest>(
  work: (
    transaction: CompetitionTransaction,
    request: Request,
  ) => Promise<void>,
): (request: Request, context: ServerContext) => Promise<IndexedProgram> {
  return (request, context) =>
    changeProgram(
      context,
      {...getCompetitionScope(request), reason: request.body?.reason},
      transaction => work(transaction, request),
    );
}
