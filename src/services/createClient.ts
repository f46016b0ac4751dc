import type {QueryClient} from '@tanstack/react-query';
import {createQueryClient} from 'data/queries/createQueryClient';
import {QueryPatcher} from 'data/queries/QueryPatcher';
import {PersistentStore} from 'data/redux/PersistentStore';
import type {AppStore} from 'data/redux/store';
import type {ClientAdapters} from 'platform/clientAdapters';
import {
  createRepositories,
  type Repositories,
} from 'repositories/createRepositories';
import {MarkQueue} from './MarkQueue';
import {createQueueStorage} from './OfflineCache';
import {PaperSlipQueue} from './PaperSlipQueue';
import type {ServiceContext} from './serviceContext';
import {SessionService} from './SessionService';
import {DEFAULT_TIMINGS, type Timings} from './timings';

export interface Client {
  store: AppStore;
  queryClient: QueryClient;
  queryPatcher: QueryPatcher;
  repositories: Repositories;
  session: SessionService;
  markQueue: MarkQueue;
  paperSlipQueue: PaperSlipQueue;
}

/** Wires one independent client. Start it with `session.restore()`. */
export function createClient(
  adapters: ClientAdapters,
  timings: Timings = DEFAULT_TIMINGS,
): Client {
  const queueStorage = createQueueStorage(adapters.storage);
  const persistentStore = new PersistentStore(adapters.storage, queueStorage);
  const {store} = persistentStore;
  const queryClient = createQueryClient();
  const repositories = createRepositories({
    http: adapters.http,
    getEndpoint: () => session.getEndpoint(),
    onUnauthorized: (token, error) => session.expireToken(token, error.code),
  });
  const context: ServiceContext = {
    adapters,
    timings,
    store,
    persistentStore,
    paperSlipQueue: new PaperSlipQueue(store, queueStorage),
    queryClient,
    queryPatcher: new QueryPatcher(queryClient),
    repositories,
  };
  const session: SessionService = new SessionService(context);
  return {
    store,
    queryClient,
    queryPatcher: context.queryPatcher,
    repositories,
    session,
    markQueue: new MarkQueue(context),
    paperSlipQueue: context.paperSlipQueue,
  };
}
