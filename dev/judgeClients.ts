import {addDays, type Program} from '@chalkmark/contract';
import {FIELDS, type MarkValues, type RoutineKey} from '@chalkmark/scoring';
import {randomUUID} from 'node:crypto';
import {signInPassClient, type ApiClient} from './apiClient';

export interface JudgeClients {
  /** Sends each value from the pass of its field. */
  sendMarks(key: RoutineKey, values: MarkValues): Promise<void>;
  signOut(): Promise<void>;
}

/** Issues one pass for each field of each apparatus, through the REST API, and signs them all in. */
export async function createJudgeClients(
  serverUrl: string,
  adminApi: ApiClient,
  {competition, apparatus}: Program,
): Promise<JudgeClients> {
  // The second day lets a run cross midnight.
  const validDays = [competition.startDate, addDays(competition.startDate, 1)];
  const passes = await adminApi.createPasses({
    params: {competitionId: competition.id},
    body: {
      passes: apparatus.flatMap(({id, name}) =>
        FIELDS.map(field => ({
          label: `${name} ${field}`,
          role: 'judge' as const,
          apparatusId: id,
          fields: [field],
          categoryIds: null,
          validDays,
        })),
      ),
    },
  });
  const judges = await Promise.all(
    passes.map(async pass => ({
      pass,
      api: await signInPassClient(serverUrl, {
        code: competition.code,
        password: pass.password,
      }),
    })),
  );

  return {
    sendMarks: async (key, values) => {
      const requests = judges
        .filter(({pass}) => pass.apparatusId === key.apparatusId)
        .flatMap(({pass, api}) =>
          pass.fields.flatMap(field => {
            const value = values[field];
            return value === undefined
              ? []
              : api.submitMark({
                  body: {
                    ...key,
                    id: randomUUID(),
                    field,
                    value,
                    revision: 0,
                    clientCreatedAt: new Date().toISOString(),
                  },
                });
          }),
        );
      await Promise.all(requests);
    },
    signOut: async () => {
      await Promise.all(judges.map(({api}) => api.signOut()));
    },
  };
}
