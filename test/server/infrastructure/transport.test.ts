import {routes, SOCKET_PATH} from '@chalkmark/contract';
import {once} from 'node:events';
import {pino} from 'pino';
import {afterAll, describe, expect, onTestFinished, test} from 'vitest';
import {WebSocket} from 'ws';
import {createTestCompetition} from '../../support/testCompetition';
import {startTestServer} from '../../support/testServer';

const logLines = [];
const server = await startTestServer({
  logger: pino({}, {write: line => logLines.push(line)}),
});
afterAll(() => server.close());

function createSocket(options) {
  return new WebSocket(server.url.replace('http', 'ws') + SOCKET_PATH, options);
}

function postAdminSignIn(serverUrl, body, headers = {}) {
  return fetch(`${serverUrl}/auth/admin`, {
    method: 'POST',
    headers: {'content-type': 'application/json', ...headers},
    body,
  });
}

describe('a socket', () => {
  async function getCloseCode(act) {
    const socket = createSocket();
    await once(socket, 'open');
    act(socket);
    const [code] = await once(socket, 'close');
    return code;
  }

  test("from another site's page is rejected", async () => {
    await expect(
      once(createSocket({origin: 'https://other.example.org'}), 'open'),
    ).rejects.toThrow('403');
  });

  test('that sends an oversized message is closed', async () => {
    expect(await getCloseCode(socket => socket.send('x'.repeat(2000)))).toBe(
      1009,
    );
  });

  test('that sends anything but a subscription is closed', async () => {
    expect(await getCloseCode(socket => socket.send('{}'))).toBe(1008);
  });

  test('that never subscribes is dropped', async () => {
    expect(await getCloseCode(() => {})).toBe(1006);
  });
});

describe('a forwarded address', () => {
  /** Fails eleven sign-ins, each claiming another address, and returns the last status. */
  async function guessFromManyAddresses(serverUrl) {
    let response;
    for (let index = 1; index <= 11; index++) {
      response = await postAdminSignIn(
        serverUrl,
        JSON.stringify({email: 'nobody@example.org', password: 'wrong'}),
        {'x-forwarded-for': `203.0.113.${index}`},
      );
    }
    return response.status;
  }

  test('is ignored by default', async () => {
    expect(await guessFromManyAddresses(server.url)).toBe(429);
  });

  test('is used when it comes from the configured proxy', async () => {
    const proxiedServer = await startTestServer({
      trustedProxies: ['127.0.0.1'],
    });
    onTestFinished(() => proxiedServer.close());
    expect(await guessFromManyAddresses(proxiedServer.url)).toBe(401);
  });
});

test.each([
  [400, 'INVALID_INPUT', '{"email":'],
  [413, 'BODY_TOO_LARGE', JSON.stringify({email: 'x'.repeat(200_000)})],
])(
  'a bad body gets a JSON error with status %i and code %s',
  async (status, code, body) => {
    const response = await postAdminSignIn(server.url, body);
    expect({status: response.status, ...(await response.json())}).toMatchObject(
      {status, code},
    );
  },
);

test('the content security policy allows no inline or evaluated code', async () => {
  const policy = (await fetch(`${server.url}/health`)).headers.get(
    'content-security-policy',
  );
  expect(policy).toContain("default-src 'none'");
  expect(policy).not.toContain('unsafe');
});

test("a response's request id finds its log line", async () => {
  const requestId = (await fetch(`${server.url}/ready`)).headers.get(
    'x-request-id',
  );
  await expect
    .poll(() => logLines.map(line => JSON.parse(line)))
    .toContainEqual(
      expect.objectContaining({requestId, route: '/ready', status: 200}),
    );
});

test('the log holds no name, address, password or token', async () => {
  const {adminApi, club, params, program} = await createTestCompetition(server);
  await adminApi.getProgram({params});
  await fetch(
    `${server.url}/${program.gymnasts[0].lastName}?password=${club.admin.password}`,
  );
  await expect.poll(() => logLines.at(-1)).toContain('404');
  const secrets = [
    club.admin.email,
    club.admin.password,
    adminApi.token,
    program.gymnasts[0].lastName,
  ];
  expect(secrets.filter(secret => logLines.join('').includes(secret))).toEqual(
    [],
  );
});

test('the OpenAPI description lists every route', async () => {
  const {paths} = await server.api.getApiDescription();
  const operationIds = Object.values(paths).flatMap(operations =>
    Object.values(operations).map(operation => operation.operationId),
  );
  expect(operationIds.sort()).toEqual(Object.keys(routes).sort());
});
