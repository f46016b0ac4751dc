import type {WebSocket} from 'ws';
import {sendMessage} from './sendMessage';

const MESSAGES_PER_ITERATION = 200;

/** Sends a large broadcast in order over several iterations of the event loop, so that the judge's response need not wait for its end. */
export class Outbox {
  private readonly deliveries: {socket: WebSocket; message: Buffer}[] = [];
  private nextFlush: NodeJS.Immediate | undefined;

  enqueueMessage(socket: WebSocket, message: Buffer): void {
    this.deliveries.push({socket, message});
  }

  flushMessages(): void {
    clearImmediate(this.nextFlush);
    for (const {socket, message} of this.deliveries.splice(
      0,
      MESSAGES_PER_ITERATION,
    )) {
      sendMessage(socket, message);
    }
    if (this.deliveries.length > 0) {
      this.nextFlush = setImmediate(() => this.flushMessages());
    }
  }
}
