import type {LimitFunction} from 'p-limit';
import type {Logger} from 'pino';
import type {AccountThrottles} from './accounts/accountThrottles';
import type {PasswordVerifier} from './auth/passwordVerifier';
import type {SignInQueue} from './auth/signInQueue';
import type {Clock} from './clock';
import type {PooledDatabase} from './database/database';
import type {Mailer} from './mail/mailer';
import type {ProgramCache} from './program/programCache';
import type {RankingCache} from './rankings/rankingCache';
import type {WorkerPool} from './workers/workerPool';

/** The dependencies of one running server. */
export interface ServerContext {
  database: PooledDatabase;
  /** Workers open their own connections with it. */
  databaseUrl: string;
  clock: Clock;
  /** Null if SMTP is not configured. */
  mailer: Mailer | null;
  /** The origin that users open. Mails link to it if it is set. */
  publicUrl?: string | null;
  logger: Logger;
  passwordVerifier: PasswordVerifier;
  signInQueue: SignInQueue;
  accountThrottles: AccountThrottles;
  programCache: ProgramCache;
  rankingCache: RankingCache;
  workerPool: WorkerPool;
  exportQueue: LimitFunction;
  fontsDirectory: string;
  /** Reads and subscriptions await this, so that marks overtake a burst of them. */
  waitForTurn(): Promise<void>;
  /** False while the connection that listens for events is down. */
  isListening(): boolean;
}
