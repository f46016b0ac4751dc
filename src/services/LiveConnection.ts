import {
  CLOSE_CODE_UNAUTHORIZED,
  errorCodeSchema,
  HEARTBEAT_INTERVAL_MS,
  liveMessageSchema,
  SOCKET_PATH,
  type ErrorCode,
  type LiveEvent,
  type SubscribeMessage,
} from '@chalkmark/contract';
import {attempt, noop, random} from 'es-toolkit';
import type {Socket} from 'platform/clientAdapters';
import type {Timings} from './timings';

interface LiveConnectionOptions {
  serverUrl: string;
  token: string;
  competitionId: string;
  timings: Timings;
  openSocket(url: string): Socket;
  onEvent(event: LiveEvent): void;
  onDisconnect(): void;
  onUnauthorized(code: ErrorCode): void;
}

/** Keeps one socket subscribed to a competition. It replaces a socket that closes or goes silent. */
export class LiveConnection {
  private readonly options: LiveConnectionOptions;
  private socket: Socket | null = null;
  private isSubscribed = false;
  private failureCount = 0;
  private lastMessageAtMs = 0;
  /** The silence timeout while there is a socket, otherwise the reconnect delay. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: LiveConnectionOptions) {
    this.options = options;
  }

  /** Opens a socket at once, unless one is subscribed and has missed no heartbeat, as it does while a phone sleeps. */
  connect(): void {
    if (this.isSubscribed) {
      if (Date.now() - this.lastMessageAtMs <= HEARTBEAT_INTERVAL_MS) {
        return;
      }
      this.options.onDisconnect();
    }
    this.disconnect();
    const {serverUrl} = this.options;
    const [, socket] = attempt(() =>
      this.options.openSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH),
    );
    if (!socket) {
      this.scheduleReconnect();
      return;
    }
    this.socket = socket;
    this.restartSilenceTimer();
    socket.addEventListener(
      'open',
      () => this.socket === socket && this.handleOpen(socket),
    );
    // A close event follows every error.
    socket.addEventListener('error', noop);
    socket.addEventListener(
      'message',
      ({data}) => this.socket === socket && this.handleMessage(data),
    );
    socket.addEventListener(
      'close',
      ({code, reason}) =>
        this.socket === socket && this.handleClose(code, reason),
    );
  }

  disconnect(): void {
    const {socket} = this;
    this.socket = null;
    this.isSubscribed = false;
    clearTimeout(this.timer);
    socket?.close();
  }

  private restartSilenceTimer(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(
      () => this.scheduleReconnect(),
      this.options.timings.silenceTimeoutMs,
    );
  }

  private handleOpen(socket: Socket): void {
    const {token, competitionId} = this.options;
    this.restartSilenceTimer();
    socket.send(
      JSON.stringify({
        type: 'subscribe',
        token,
        competitionId,
      } satisfies SubscribeMessage),
    );
  }

  private handleMessage(data: unknown): void {
    const [, events] = attempt(() =>
      liveMessageSchema.parse(JSON.parse(String(data))),
    );
    if (!events) {
      // The message may have held a change. Reconnecting refetches everything.
      this.scheduleReconnect();
      return;
    }
    this.restartSilenceTimer();
    this.lastMessageAtMs = Date.now();
    for (const event of events) {
      if (event.type === 'subscribed') {
        this.isSubscribed = true;
        this.failureCount = 0;
      }
      this.options.onEvent(event);
    }
  }

  private handleClose(
    code: number | undefined,
    reason: string | undefined,
  ): void {
    if (code === CLOSE_CODE_UNAUTHORIZED) {
      this.disconnect();
      this.options.onUnauthorized(
        errorCodeSchema.safeParse(reason).data ?? 'SESSION_ENDED',
      );
    } else {
      this.scheduleReconnect();
    }
  }

  private scheduleReconnect(): void {
    const {reconnectMinDelayMs, reconnectMaxDelayMs} = this.options.timings;
    const maxDelayMs = Math.min(
      reconnectMaxDelayMs,
      reconnectMinDelayMs * 2 ** this.failureCount,
    );
    this.failureCount++;
    this.disconnect();
    this.timer = setTimeout(
      () => this.connect(),
      random(maxDelayMs / 2, maxDelayMs),
    );
    this.options.onDisconnect();
  }
}
