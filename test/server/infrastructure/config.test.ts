import {expect, test} from 'vitest';
import {parseConfig} from '../../../backend/src/config';

const REQUIRED = {DATABASE_URL: 'postgres://localhost/chalkmark'};

test('with neither TLS nor a proxy, the server listens on loopback', () => {
  expect(parseConfig(REQUIRED)).toMatchObject({
    host: '127.0.0.1',
    tls: null,
    trustedProxies: [],
    smtp: null,
  });
});

test('behind a proxy, the server may listen on another address', () => {
  expect(
    parseConfig({
      ...REQUIRED,
      HOST: '0.0.0.0',
      TRUSTED_PROXY: '127.0.0.1, ::1',
    }),
  ).toMatchObject({host: '0.0.0.0', trustedProxies: ['127.0.0.1', '::1']});
});

test.each([
  ['DATABASE_URL', {DATABASE_URL: ''}],
  ['DATABASE_URL', {DATABASE_URL: 'mysql://localhost'}],
  ['HOST', {HOST: '0.0.0.0'}],
  ['PORT', {PORT: 'eighty'}],
  ['PORT', {PORT: '70000'}],
  [
    'TLS_CERT_FILE',
    {TLS_CERT_FILE: 'missing.pem', TLS_KEY_FILE: 'package.json'},
  ],
  [
    'TLS_CERT_FILE',
    {TLS_CERT_FILE: 'package.json', TLS_KEY_FILE: 'package.json'},
  ],
  ['TLS_KEY_FILE', {TLS_CERT_FILE: 'package.json'}],
  ['TRUSTED_PROXY', {TRUSTED_PROXY: 'true'}],
  ['SMTP_URL', {SMTP_URL: 'mail.example.org', MAIL_FROM: 'a@example.org'}],
  ['MAIL_FROM', {SMTP_URL: 'smtp://localhost'}],
  ['PUBLIC_URL', {PUBLIC_URL: 'scores'}],
  ['LOG_LEVEL', {LOG_LEVEL: 'loud'}],
])('the error names %s for %j', (name, variables) => {
  expect(() => parseConfig({...REQUIRED, ...variables})).toThrow(
    new RegExp(`^${name} `),
  );
});
