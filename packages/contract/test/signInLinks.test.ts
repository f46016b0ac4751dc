import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  buildAppSignInLink,
  buildSignInLink,
  parseServerUrl,
  parseSignInLink,
} from '../src';

const SERVER_URL = 'https://scores.example.org:8443';

test('a built link parses back to its server and credentials', () => {
  const secret = fc.stringMatching(/^[!-~]{1,20}$/);
  fc.assert(
    fc.property(secret, secret, (code, password) => {
      const link = {serverUrl: SERVER_URL, code, password};
      expect(parseSignInLink(buildSignInLink(SERVER_URL, link))).toEqual(link);
      expect(parseSignInLink(buildAppSignInLink(link))).toEqual(link);
    }),
    {seed: 1},
  );
});

test('the credentials travel only in the fragment', () => {
  expect(
    buildSignInLink(SERVER_URL, {code: 'ACDEFH', password: 'JKMNP-RTVWX'}),
  ).toBe(`${SERVER_URL}/app/sign-in#code=ACDEFH&password=JKMNP-RTVWX`);
});

test('a browser link cannot name a server other than its origin', () => {
  const url = `${SERVER_URL}/app/sign-in?source=chat#server=other.example.org&code=A&password=B`;
  expect(parseSignInLink(url).serverUrl).toBe(SERVER_URL);
});

test.each([
  'chalkmark://sign-in#code=A&password=B',
  'chalkmark://sign-in#server=ftp://example.org&code=A&password=B',
  `${SERVER_URL}/app/sign-in#code=A`,
  `${SERVER_URL}/app/sign-in#code=A&password=%E0%A4%A`,
  `${SERVER_URL}/app/settings#code=A&password=B`,
])('%s is not a valid link', url => {
  expect(parseSignInLink(url)).toBeNull();
});

test.each([
  [' Scores.Example.org ', 'https://scores.example.org'],
  ['https://scores.example.org:443/', 'https://scores.example.org'],
  ['https://scores.example.org/app/competitions', 'https://scores.example.org'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
  ['https://scores.example.org@other.example.org', null],
  ['scores example', null],
  ['', null],
])('the server address "%s" parses to %s', (address, expected) => {
  expect(parseServerUrl(address)).toBe(expected);
});
