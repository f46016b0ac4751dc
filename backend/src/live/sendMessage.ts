import type {EncodedLiveEvent} from '@chalkmark/contract';
import type {WebSocket} from 'ws';

/** A client that has this much unread output is dropped. It refetches when it reconnects. */
const MAX_BUFFERED_BYTES = 256 * 1024;
const AS_TEXT = {binary: false};

export function serializeMessage(events: EncodedLiveEvent[]): Buffer {
  return Buffer.from(JSON.stringify(events));
}

export function sendMessage(socket: WebSocket, message: Buffer): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate();
  } else {
    socket.send(message, AS_TEXT);
  }
}
