import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {expect, onTestFinished, test} from 'vitest';
import {deliverMail} from '../../backend/src/mail/deliverMail';
import {createSmtpMailer} from '../../backend/src/mail/smtpMailer';

const MESSAGE = {
  to: 'sam@example.org',
  subject: 'Your code',
  text: 'ACDEF-HJKMN-PRTVW',
};

async function createMailerWithListener(listenerOptions = {}) {
  const rawMessages = [];
  const listener = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onData: async (stream, _session, callback) => {
      rawMessages.push(await text(stream));
      callback();
    },
    ...listenerOptions,
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => listener.close());
  const {port} = listener.server.address() as AddressInfo;
  return {
    mailer: createSmtpMailer(
      `smtp://127.0.0.1:${port}`,
      'Chalkmark <scores@example.org>',
    ),
    rawMessages,
  };
}

test('a message reaches the SMTP server with the configured sender', async () => {
  const {mailer, rawMessages} = await createMailerWithListener();
  await mailer.sendMail(MESSAGE);
  expect(rawMessages[0].split('\r\n')).toEqual(
    expect.arrayContaining([
      'From: Chalkmark <scores@example.org>',
      'To: sam@example.org',
      'Subject: Your code',
      MESSAGE.text,
    ]),
  );
});

test('a rejected recipient is reported by status code and not by address', async () => {
  const {mailer} = await createMailerWithListener({
    onRcptTo: ({address}, _session, callback) =>
      callback(new Error(`${address} is unknown`)),
  });
  const error = await deliverMail(mailer, MESSAGE).catch(cause => cause);
  expect(error.message).toContain('550');
  expect(error.stack).not.toContain(MESSAGE.to);
});
