import {liveMessageSchema, type LiveEvent} from '@chalkmark/contract';
import {EventEmitter} from 'node:events';
import * as z from 'zod';
import type {Socket} from 'platform/clientAdapters';

/** An in-memory emitter of the server's events, for tests that must control their order and timing. */
export class FakeSocket implements Socket {
  readonly sentMessages: string[] = [];
  isClosed = false;
  private readonly emitter = new EventEmitter();

  addEventListener(type: string, listener: (event: never) => void): void {
    this.emitter.on(type, event => listener(event as never));
  }

  send(data: string): void {
    this.sentMessages.push(data);
  }

  close(): void {
    this.isClosed = true;
  }

  emitOpen(): void {
    this.emitter.emit('open');
  }

  emitEvents(...events: LiveEvent[]): void {
    this.emitter.emit('message', {
      data: JSON.stringify(z.encode(liveMessageSchema, events)),
    });
  }

  emitClose(code: number, reason = ''): void {
    this.emitter.emit('close', {code, reason});
  }
}
