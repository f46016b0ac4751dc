import {
  HEARTBEAT_INTERVAL_MS,
  HEARTBEAT_TIMEOUT_MS,
  SOCKET_PATH,
  subscribeMessageSchema,
  type SubscribeMessage,
} from '@chalkmark/contract';
import {attempt} from 'es-toolkit';
import type {IncomingMessage, Server} from 'node:http';
import {WebSocketServer, type RawData, type WebSocket} from 'ws';
import {hashToken} from '../auth/secrets';
import {sendMessage, serializeMessage} from './sendMessage';
import type {SubscriptionHub} from './SubscriptionHub';

const MAX_MESSAGE_BYTES = 1024;
/** Pings and pongs per heartbeat interval. The only other frame that a client may send is one subscribe message. */
const MAX_CONTROL_FRAME_COUNT = 20;
const SUBSCRIBE_TIMEOUT_MS = 10_000;
const CLOSE_TIMEOUT_MS = 1000;
const CLOSE_CODE_GOING_AWAY = 1001;
const CLOSE_CODE_POLICY_VIOLATION = 1008;
const HEARTBEAT_MESSAGE = serializeMessage([{type: 'heartbeat'}]);

interface SocketServer {
  close(): void;
}

function parseSubscribeMessage(data: RawData): SubscribeMessage | null {
  const [, message] = attempt(() =>
    subscribeMessageSchema.parse(JSON.parse(data.toString())),
  );
  return message;
}

function handleConnection(socket: WebSocket, hub: SubscriptionHub): void {
  let hasSubscribed = false;
  let controlFrameCount = 0;
  // Until the socket subscribes, a pong does not extend this timer.
  let silenceTimer = setTimeout(() => socket.terminate(), SUBSCRIBE_TIMEOUT_MS);
  const heartbeatTimer = setInterval(() => {
    controlFrameCount = 0;
    hub.recheckExpiry(socket);
    // Browsers answer a ping but do not expose it, so the client's own timeout needs a message.
    socket.ping();
    sendMessage(socket, HEARTBEAT_MESSAGE);
  }, HEARTBEAT_INTERVAL_MS);

  function countControlFrame(): void {
    if (++controlFrameCount > MAX_CONTROL_FRAME_COUNT) {
      socket.terminate();
    }
  }

  socket.on('ping', countControlFrame).on('pong', countControlFrame);
  socket.on('message', data => {
    const message = hasSubscribed ? null : parseSubscribeMessage(data);
    if (!message) {
      socket.close(CLOSE_CODE_POLICY_VIOLATION, 'INVALID_INPUT');
      return;
    }
    hasSubscribed = true;
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(() => socket.terminate(), HEARTBEAT_TIMEOUT_MS);
    socket.on('pong', () => silenceTimer.refresh());
    hub.subscribe(socket, hashToken(message.token), message.competitionId);
  });
  // `ws` has already begun to close the socket when it reports a protocol error.
  socket.on('error', () => hub.unsubscribe(socket));
  socket.on('close', () => {
    clearTimeout(silenceTimer);
    clearInterval(heartbeatTimer);
    hub.unsubscribe(socket);
  });
}

/** A browser always sends its page's origin, which must be this server. Other clients may omit it. */
function hasAllowedOrigin({headers: {origin, host}}: IncomingMessage): boolean {
  return (
    origin === undefined ||
    origin === `https://${host}` ||
    origin === `http://${host}`
  );
}

export function attachSocketServer(
  httpServer: Server,
  hub: SubscriptionHub,
): SocketServer {
  const socketServer = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_MESSAGE_BYTES,
    verifyClient: ({req}, accept) => accept(hasAllowedOrigin(req), 403),
  });
  httpServer.on('upgrade', (request, connection, head) => {
    // Another listener, such as a bundler's hot reload, may own other paths.
    if (
      socketServer.shouldHandle(request) ||
      httpServer.listenerCount('upgrade') === 1
    ) {
      socketServer.handleUpgrade(request, connection, head, socket =>
        handleConnection(socket, hub),
      );
    }
  });
  return {
    close: () => {
      socketServer.close();
      for (const socket of socketServer.clients) {
        hub.unsubscribe(socket);
        socket.close(CLOSE_CODE_GOING_AWAY);
        setTimeout(() => socket.terminate(), CLOSE_TIMEOUT_MS).unref();
      }
    },
  };
}
