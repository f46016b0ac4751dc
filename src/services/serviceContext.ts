import type {QueryClient} from '@tanstack/react-query';
import type {QueryPatcher} from 'data/queries/QueryPatcher';
import type {PersistentStore} from 'data/redux/PersistentStore';
import type {AppStore} from 'data/redux/store';
import type {ClientAdapters} from 'platform/clientAdapters';
import type {AppErrorCode} from 'repositories/AppError';
import type {Repositories} from 'repositories/createRepositories';
import type {PaperSlipQueue} from './PaperSlipQueue';
import type {Timings} from './timings';

/** The dependencies that one client's services share. */
export interface ServiceContext {
  adapters: ClientAdapters;
  timings: Timings;
  store: AppStore;
  persistentStore: PersistentStore;
  paperSlipQueue: PaperSlipQueue;
  queryClient: QueryClient;
  queryPatcher: QueryPatcher;
  repositories: Repositories;
}

/** The sign-in that a service works for. */
export interface SessionHandle {
  profileKey: string;
  serverUrl: string;
  token: string;
  /** Signs out with `cause`, unless a newer sign-in has replaced this one. */
  expire(cause: AppErrorCode): void;
}
