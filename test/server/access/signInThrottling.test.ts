import {range} from 'es-toolkit';
import {afterAll, expect, test} from 'vitest';
import {generatePassPassword} from '../../../backend/src/auth/secrets';
import {signInAdmin} from '../../../backend/src/auth/signIn';
import {signInAdminClient, signInPassClient} from '../../../dev/apiClient';
import {insertClub} from '../../../dev/fixtures/insertClub';
import {createEmail} from '../../support/testAccounts';
import {createTestCompetition} from '../../support/testCompetition';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer();
const secondServer = await startTestServer({databaseUrl: server.databaseUrl});
afterAll(async () => {
  await secondServer.close();
  await server.close();
});

const MAX_FAILURE_COUNT = 10;
const THROTTLED = {code: 'TOO_MANY_REQUESTS'};

function failAdminSignIns({url}, email, attemptCount) {
  return Promise.allSettled(
    range(attemptCount).map(() =>
      signInAdminClient(url, {email, password: 'wrong'}),
    ),
  );
}

test('failures on two servers count towards one limit', async () => {
  const {admin} = await insertClub(server.database);
  await failAdminSignIns(server, admin.email, MAX_FAILURE_COUNT / 2);
  await failAdminSignIns(secondServer, admin.email, MAX_FAILURE_COUNT / 2);
  await expect(signInAdminClient(server.url, admin)).rejects.toMatchObject(
    THROTTLED,
  );
});

test('an unknown address is throttled like a known one', async () => {
  const email = createEmail();
  await failAdminSignIns(server, email, MAX_FAILURE_COUNT);
  await expect(
    signInAdminClient(server.url, {email, password: 'wrong'}),
  ).rejects.toMatchObject(THROTTLED);
});

test('failures from one IP address do not lock the account out of another', async () => {
  const {admin} = await insertClub(server.database);
  await failAdminSignIns(server, admin.email, MAX_FAILURE_COUNT);
  expect(await signInAdmin(server.context, admin, '192.0.2.1')).toMatchObject({
    identity: {id: admin.id},
  });
});

test("a guesser on the hall's network does not lock the judges out", async () => {
  const competition = await createTestCompetition(server);
  const [attackedPass, pass] = [
    await competition.createPass(),
    await competition.createPass(),
  ];
  const guesses = range(2 * MAX_FAILURE_COUNT).flatMap(() => [
    generatePassPassword(),
    attackedPass.selector,
  ]);
  await Promise.allSettled(
    guesses.map(password =>
      signInPassClient(server.url, {code: pass.code, password}),
    ),
  );
  const api = await signInPassClient(server.url, pass);
  expect(await api.getIdentity()).toMatchObject({id: pass.id});
});

test("a sign-in does not queue behind another IP address's guesses", async () => {
  const startedAddresses = [];
  const ipAddresses = [...range(30).map(() => '192.0.2.2'), '192.0.2.3'];

  await Promise.all(
    ipAddresses.map(ipAddress =>
      server.context.signInQueue(ipAddress, async () =>
        startedAddresses.push(ipAddress),
      ),
    ),
  );

  expect(startedAddresses.slice(0, 3)).toContain('192.0.2.3');
});

test('guesses at a pass do not end its running session', async () => {
  const competition = await createTestCompetition(server);
  const judge = await competition.createPassApi();
  const {code, selector} = judge.pass;
  await Promise.allSettled(
    range(2 * MAX_FAILURE_COUNT).map(() =>
      signInPassClient(server.url, {code, password: selector}),
    ),
  );
  expect(await judge.getIdentity()).toMatchObject({id: judge.pass.id});
});

test(
  '60 judges and 500 viewers from one address all get in, although 50 viewers mistype first',
  {timeout: 180_000},
  async () => {
    const competition = await createTestCompetition(server);
    const judgePasses = await Promise.all(
      range(60).map(() => competition.createPass()),
    );
    const viewerPass = await competition.createPass({role: 'viewer'});
    await Promise.allSettled(
      range(50).map(index =>
        signInPassClient(server.url, {
          ...viewerPass,
          password: viewerPass.password + index,
        }),
      ),
    );
    const passes = [...judgePasses, ...range(500).map(() => viewerPass)];
    const clients = await Promise.all(
      passes.map(pass => signInPassClient(server.url, pass)),
    );
    expect(new Set(clients.map(client => client.token)).size).toBe(560);
  },
);
