import {liveMessageSchema, SOCKET_PATH} from '@chalkmark/contract';
import {once} from 'node:events';
import {WebSocket} from 'ws';

/** Subscribes a real socket and records its decoded events. Resolves once it is subscribed or closed. */
export async function openTestSocket(serverUrl, token, competitionId) {
  const socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH);
  const events = [];
  const closed = once(socket, 'close').then(([code, reason]) => ({
    code,
    reason: String(reason),
  }));
  const subscribed = new Promise(resolve => {
    socket.on('message', data => {
      for (const event of liveMessageSchema.parse(JSON.parse(String(data)))) {
        if (event.type === 'subscribed') {
          resolve(event);
        } else if (event.type !== 'heartbeat') {
          events.push(event);
        }
      }
    });
  });
  await once(socket, 'open');
  socket.send(JSON.stringify({type: 'subscribe', token, competitionId}));
  await Promise.race([subscribed, closed]);
  return {
    socket,
    events,
    closed,
    listEvents: type => events.filter(event => event.type === type),
  };
}
