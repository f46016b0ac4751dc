import {routes} from '@chalkmark/contract';
import axios from 'axios';
import {createRepository, type Repository} from 'repositories/createRepository';

/** Every REST route as a typed method. */
export type ApiClient = Repository<typeof routes> & {token: string | null};

export function createApiClient(
  serverUrl: string,
  token: string | null = null,
): ApiClient {
  const http = axios.create({proxy: false, timeout: 60_000});
  return {
    ...createRepository(routes, {
      http,
      getEndpoint: () => ({serverUrl, token}),
    }),
    token,
  };
}

export async function signInAdminClient(
  serverUrl: string,
  {email, password}: {email: string; password: string},
): Promise<ApiClient> {
  const {token} = await createApiClient(serverUrl).signInAdmin({
    body: {email, password},
  });
  return createApiClient(serverUrl, token);
}

/** Ends any sign-in of the same judge's pass on another device. */
export async function signInPassClient(
  serverUrl: string,
  {code, password}: {code: string; password: string},
): Promise<ApiClient> {
  const {token} = await createApiClient(serverUrl).signInPass({
    body: {code, password, shouldReplaceDevice: true},
  });
  return createApiClient(serverUrl, token);
}
