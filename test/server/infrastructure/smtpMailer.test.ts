import {expect, onTestFinished, test} from 'vitest';
import {deliverMail} from '../../../backend/src/mail/deliverMail';
import {createSmtpMailer} from '../../../backend/src/mail/smtpMailer';
import {startSmtpListener} from '../../support/smtpListener';

const MESSAGE = {
  to: 'sam@example.org',
  subject: 'Your code',
  text: 'ACDEF-HJKMN-PRTVW',
};

async function createMailerWithListener(listenerOptions = {}) {
  const {url, messages, close} = await startSmtpListener(listenerOptions);
  onTestFinished(close);
  return {
    mailer: createSmtpMailer(url, 'Chalkmark <scores@example.org>'),
    messages,
  };
}

test('a message reaches the SMTP server with the configured sender', async () => {
  const {mailer, messages} = await createMailerWithListener();
  await mailer.sendMail(MESSAGE);
  expect(messages).toMatchObject([
    {
      from: {value: [{name: 'Chalkmark', address: 'scores@example.org'}]},
      to: {text: MESSAGE.to},
      subject: MESSAGE.subject,
      text: expect.stringContaining(MESSAGE.text),
    },
  ]);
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
