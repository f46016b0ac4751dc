import {gzipSync} from 'node:zlib';
import {replaceValue} from '../../support/rawRequests';

const NESTING_DEPTH = 20_000;
/** Node itself rejects a longer request line, before the server sees it. */
const MAX_URL_VALUE_LENGTH = 1000;
const PLACEHOLDER = '<malformed>';

export const UNKNOWN_ID = '0f0f0f0f-0f0f-4f0f-8f0f-0f0f0f0f0f0f';

const WRONG_TYPES = [null, true, 1, 'text', [], [null], [[]], {}, {id: null}];
const NUMBERS = [0, -1, 0.5, 2 ** 31 - 1, 2 ** 31, 2 ** 53, -1e308];
const NUMERIC_TEXTS = [
  '0',
  '-0.05',
  '0,5',
  '0.001',
  '1e3',
  'NaN',
  '999999.999',
  '9'.repeat(15),
  '9'.repeat(400),
];
const DATE_TEXTS = [
  '0000-01-01',
  '2000-01-01',
  '2030-02-30',
  '2199-12-31',
  '24:00',
  '1000-01-01T00:00:00Z',
  '2030-05-04T23:59:60Z',
  '2999-12-31T23:59:59.999999999Z',
];
const TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  'a\r\nb',
  '\ud800',
  '\u202e😀',
  '__proto__',
  'constructor',
  `'"\\%{,}<b>`,
  'x'.repeat(80),
  'x'.repeat(501),
  'x'.repeat(150_000),
  `${UNKNOWN_ID}\0`,
  '00000000-0000-0000-0000-000000000000',
];

/** JSON texts, because `JSON.stringify` cannot produce the last ones. */
export const MALFORMED_JSON_VALUES = [
  ...[
    ...WRONG_TYPES,
    ...NUMBERS,
    ...NUMERIC_TEXTS,
    ...DATE_TEXTS,
    ...TEXTS,
    Array(2001).fill(UNKNOWN_ID),
  ].map(value => JSON.stringify(value)),
  '1e999',
  '9'.repeat(400),
  '{"__proto__":{"role":"admin"},"toString":null}',
  `${'['.repeat(NESTING_DEPTH)}${']'.repeat(NESTING_DEPTH)}`,
  `${'{"a":'.repeat(NESTING_DEPTH)}0${'}'.repeat(NESTING_DEPTH)}`,
];

/** Overrides that make any request with a body unreadable. */
export const UNREADABLE_BODIES = [
  {rawBody: '{"name":'},
  {rawBody: '\0'},
  {rawBody: 'null'},
  {rawBody: '[]'},
  {rawBody: '['.repeat(NESTING_DEPTH)},
  {rawBody: Buffer.from([0xff, 0xfe, 0x7b, 0x00])},
  {
    rawBody: gzipSync(Buffer.alloc(11 * 2 ** 20)),
    headers: {'content-encoding': 'gzip'},
  },
  {headers: {'content-encoding': 'gzip'}},
  {headers: {'content-encoding': 'unknown'}},
  {headers: {'content-type': 'application/json; charset=unknown'}},
];

/** Serialises `object` with the JSON text `json` at `path`. */
export function spliceJson(object, path, json) {
  return JSON.stringify(replaceValue(object, path, PLACEHOLDER)).replace(
    `"${PLACEHOLDER}"`,
    () => json,
  );
}

/** Returns `request` with the JSON text `json` as its input at `path`. */
export function mutateRequest(request, path, json) {
  const description = `${request.routeName} ${path} = ${json.slice(0, 40)}`;
  if (path.startsWith('body.')) {
    const rawBody = spliceJson(request.body, path.replace('body.', ''), json);
    return {...request, rawBody, description};
  }
  const text = json.startsWith('"') ? JSON.parse(json).toWellFormed() : json;
  // An empty path segment would select another route.
  const urlValue = text.slice(0, MAX_URL_VALUE_LENGTH) || '/';
  return {...replaceValue(request, path, urlValue), description};
}
