import {simpleParser} from 'mailparser';
import {once} from 'node:events';
import {SMTPServer} from 'smtp-server';

/** Starts a real SMTP server on loopback that collects parsed messages. */
export async function startSmtpListener(options = {}) {
  const messages = [];
  const listener = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData: async (stream, _session, callback) => {
      messages.push(await simpleParser(stream));
      callback();
    },
    ...options,
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.server.address().port}`,
    messages,
    close: () => listener.close(),
  };
}
