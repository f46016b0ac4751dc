import {HEARTBEAT_TIMEOUT_MS} from '@chalkmark/contract';

export interface Timings {
  /** The pause before a failed mark or refetch is tried again. */
  retryDelayMs: number;
  reconnectMinDelayMs: number;
  reconnectMaxDelayMs: number;
  silenceTimeoutMs: number;
}

export const DEFAULT_TIMINGS: Timings = {
  retryDelayMs: 1000,
  reconnectMinDelayMs: 500,
  reconnectMaxDelayMs: 5000,
  silenceTimeoutMs: HEARTBEAT_TIMEOUT_MS,
};
