import axios, {type AxiosInstance} from 'axios';
import {delay, noop, sumBy} from 'es-toolkit';
import {WebSocket} from 'ws';
import type {ClientAdapters, KeyValueStorage} from 'platform/clientAdapters';
import {createClient, type Client} from 'services/createClient';
import type {Timings} from 'services/timings';

interface FakeDeviceOptions {
  requestTimeoutMs?: number;
  timings?: Timings;
  /** Devices with the same map are tabs of one browser. */
  storedItems?: Map<string, string>;
  openSocket?: ClientAdapters['openSocket'];
}

/** A phone that runs the app's real client in Node. Its storage outlives the client. */
export class FakeDevice {
  readonly storedItems: Map<string, string>;
  readonly http: AxiosInstance;
  /** A write that has not finished when the app is killed is lost. */
  writeDelayMs = 0;
  /** The total length of the values that the storage can hold. */
  storageQuota = Infinity;
  private process: {client: Client; kill(): void} | null = null;

  constructor(
    private readonly serverUrl: string,
    private readonly options: FakeDeviceOptions = {},
  ) {
    this.storedItems = options.storedItems ?? new Map();
    this.http = axios.create({proxy: false, timeout: options.requestTimeoutMs});
  }

  get client(): Client {
    if (!this.process) {
      throw new Error('Call launchApp before reading client');
    }
    return this.process.client;
  }

  /** Starts a new client from the storage, after killing any running one. */
  async launchApp(): Promise<Client> {
    this.killApp();
    const killController = new AbortController();
    const client = createClient(
      this.createAdapters(killController.signal),
      this.options.timings,
    );
    this.process = {
      client,
      kill: () => {
        killController.abort();
        client.session.stop();
      },
    };
    await client.session.restore();
    return client;
  }

  killApp(): void {
    this.process?.kill();
  }

  private createStorage(killSignal: AbortSignal): KeyValueStorage {
    return {
      getItem: async key => this.storedItems.get(key) ?? null,
      getAllKeys: async () => [...this.storedItems.keys()],
      removeItem: async key => {
        this.storedItems.delete(key);
      },
      setItem: async (key, value) => {
        await delay(this.writeDelayMs, {signal: killSignal});
        const itemsAfter = new Map(this.storedItems).set(key, value);
        if (
          sumBy([...itemsAfter.values()], item => item.length) >
          this.storageQuota
        ) {
          throw new Error('The storage is full');
        }
        this.storedItems.set(key, value);
      },
    };
  }

  private createAdapters(killSignal: AbortSignal): ClientAdapters {
    const storage = this.createStorage(killSignal);
    return {
      storage,
      tokenStorage: {
        getToken: profileKey => storage.getItem(`token:${profileKey}`),
        setToken: (profileKey, token) =>
          storage.setItem(`token:${profileKey}`, token),
        removeToken: profileKey => storage.removeItem(`token:${profileKey}`),
      },
      profileSelection: {
        getActiveKey: () => storage.getItem('active-profile'),
        setActiveKey: profileKey =>
          storage.setItem('active-profile', profileKey ?? ''),
        acquireLock: async () => noop,
      },
      lifecycle: {
        isInForeground: () => true,
        subscribeToResume: () => noop,
      },
      http: this.http,
      openSocket: this.options.openSocket ?? (url => new WebSocket(url)),
      defaultServerUrl: this.serverUrl,
    };
  }
}
