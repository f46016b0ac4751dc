import {
  indexProgram,
  programSchema,
  routineSchema,
  type IndexedProgram,
  type Routine,
} from '@chalkmark/contract';
import {QueryObserver} from '@tanstack/react-query';
import {attemptAsync, noop, throttle} from 'es-toolkit';
import * as z from 'zod';
import type {LiveQuery} from 'data/queries/liveQueries';
import {mergeRoutines, type RoutineIndex} from 'data/queries/routineIndex';
import type {KeyValueStorage, Unsubscribe} from 'platform/clientAdapters';
import type {ServiceContext} from './serviceContext';

const WRITE_INTERVAL_MS = 2000;
const routineListSchema = z.array(routineSchema);

interface CacheFormat<Data> {
  name: string;
  encode(data: Data): unknown;
  decode(json: unknown): Data;
}

export const PROGRAM_FORMAT: CacheFormat<IndexedProgram> = {
  name: 'program',
  encode: program => z.encode(programSchema, program),
  decode: json => indexProgram(programSchema.parse(json)),
};

/** The index is stored after every mark, so only the gymnasts whose routines changed are encoded again. */
const encodedRoutineLists = new WeakMap<readonly Routine[], unknown[]>();

function encodeRoutineList(routines: readonly Routine[]): unknown[] {
  const encoded =
    encodedRoutineLists.get(routines) ??
    z.encode(routineListSchema, [...routines]);
  encodedRoutineLists.set(routines, encoded);
  return encoded;
}

export const ROUTINES_FORMAT: CacheFormat<RoutineIndex<Routine>> = {
  name: 'routines',
  encode: routines => [...routines.values()].flatMap(encodeRoutineList),
  decode: json => mergeRoutines(undefined, routineListSchema.parse(json)),
};

const FORMAT_NAMES = [PROGRAM_FORMAT.name, ROUTINES_FORMAT.name];

function getStorageKey(profileKey: string, formatName: string): string {
  return `chalkmark:${formatName}:${profileKey}`;
}

export async function clearOfflineCaches(
  storage: KeyValueStorage,
  profileKey: string,
): Promise<void> {
  await Promise.all(
    FORMAT_NAMES.map(name =>
      storage.removeItem(getStorageKey(profileKey, name)),
    ),
  );
}

/**
 * Wraps `storage` for queued marks, whose keys end with their profile key. If a write fails, it removes
 * the offline caches of the other profiles, which may have filled the quota, and retries once.
 */
export function createQueueStorage(storage: KeyValueStorage): KeyValueStorage {
  function isOtherProfileCache(key: string, queueKey: string): boolean {
    return FORMAT_NAMES.map(name => getStorageKey('', name)).some(
      prefix =>
        key.startsWith(prefix) && !queueKey.endsWith(key.slice(prefix.length)),
    );
  }

  return {
    getItem: key => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    removeItem: key => storage.removeItem(key),
    setItem: (queueKey, value) =>
      storage.setItem(queueKey, value).catch(async () => {
        const keys = await storage.getAllKeys();
        await Promise.all(
          keys
            .filter(key => isOtherProfileCache(key, queueKey))
            .map(key => storage.removeItem(key)),
        );
        await storage.setItem(queueKey, value);
      }),
  };
}

/** Mirrors one query in storage, so that the console opens with no network. The server holds the original, so a failed read or write is ignored. */
export class OfflineCache<Data> {
  private readonly context: ServiceContext;
  private readonly query: LiveQuery<Data>;
  private readonly format: CacheFormat<Data>;
  private readonly storageKey: string;
  private writtenData: Data | undefined;

  constructor(
    context: ServiceContext,
    profileKey: string,
    query: LiveQuery<Data>,
    format: CacheFormat<Data>,
  ) {
    this.context = context;
    this.query = query;
    this.format = format;
    this.storageKey = getStorageKey(profileKey, format.name);
  }

  async restore(): Promise<void> {
    const {adapters, queryClient} = this.context;
    const [, data] = await attemptAsync(async () =>
      this.format.decode(
        JSON.parse((await adapters.storage.getItem(this.storageKey)) ?? ''),
      ),
    );
    if (data) {
      this.writtenData = data;
      queryClient.setQueryData<Data>(this.query.queryKey, data);
    }
  }

  /** Keeps the query active, whether or not a screen shows it, and stores its changes. */
  observe(onChange: () => void = noop): Unsubscribe {
    const scheduleWrite = throttle(() => this.write(), WRITE_INTERVAL_MS);
    const unsubscribe = new QueryObserver(
      this.context.queryClient,
      this.query,
    ).subscribe(({data}) => {
      if (data !== this.writtenData) {
        scheduleWrite();
      }
      onChange();
    });
    return () => {
      unsubscribe();
      scheduleWrite.cancel();
    };
  }

  async write(): Promise<void> {
    const {adapters, queryClient} = this.context;
    const data = queryClient.getQueryData<Data>(this.query.queryKey);
    if (data !== undefined && data !== this.writtenData) {
      this.writtenData = data;
      await adapters.storage
        .setItem(this.storageKey, JSON.stringify(this.format.encode(data)))
        .catch(noop);
    }
  }
}
