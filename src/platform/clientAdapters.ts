import type {AxiosInstance} from 'axios';

export type Unsubscribe = () => void;

/** Durable storage. A write resolves only once it is stored, and rejects if it is not. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Holds one session token per profile. A profile is one administrator or pass on one server. */
export interface TokenStorage {
  getToken(profileKey: string): Promise<string | null>;
  setToken(profileKey: string, token: string): Promise<void>;
  removeToken(profileKey: string): Promise<void>;
}

/** Records which profile this app instance uses. In a browser, each tab is an instance. */
export interface ProfileSelection {
  getActiveKey(): Promise<string | null>;
  /** Null leaves this instance without a profile, and does not affect other instances. */
  setActiveKey(profileKey: string | null): Promise<void>;
  /** Resolves to a release function, or to null if another instance holds the lock on `profileKey`. */
  acquireLock(profileKey: string): Promise<Unsubscribe | null>;
}

/** The subset of the WebSocket interface that React Native, browsers and `ws` share. */
export interface Socket {
  send(data: string): void;
  close(): void;
  addEventListener(type: 'open' | 'error', listener: () => void): void;
  addEventListener(
    type: 'message',
    listener: (event: {data?: unknown}) => void,
  ): void;
  addEventListener(
    type: 'close',
    listener: (event: {code?: number; reason?: string}) => void,
  ): void;
}

export interface Lifecycle {
  isInForeground(): boolean;
  /** Calls `listener` when the network returns or the app enters the foreground. It is only a hint to retry. */
  subscribeToResume(listener: () => void): Unsubscribe;
}

/** What the client factory needs. No member depends on React Native, so a client also runs in Node. */
export interface ClientAdapters {
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  profileSelection: ProfileSelection;
  lifecycle: Lifecycle;
  http: AxiosInstance;
  openSocket(url: string): Socket;
  /** The origin of the server: the page's origin in a browser, the build's address or null on a phone. */
  defaultServerUrl: string | null;
}
