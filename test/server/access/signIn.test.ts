import {eq} from 'drizzle-orm';
import {range} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import {afterAll, afterEach, describe, expect, test} from 'vitest';
import {auditEntries} from '../../../backend/src/audit/tables';
import {
  generateAdminPassword,
  generatePassPassword,
} from '../../../backend/src/auth/secrets';
import {clubs} from '../../../backend/src/clubs/tables';
import {
  createApiClient,
  signInAdminClient,
  signInPassClient,
} from '../../../dev/apiClient';
import {searchDatabase} from '../../support/testAccounts';
import {createTestCompetition} from '../../support/testCompetition';
import {startTestServer} from '../../support/testServer';
import {openTestSocket} from '../../support/testSocket';

const server = await startTestServer();
afterAll(() => server.close());
afterEach(() => server.clock.setNow(null));

const OTHER_DAY = {validDays: ['2020-01-01']};

async function createPass({
  club = null,
  competition: competitionOptions = {},
  pass = {},
} = {}) {
  const competition = await createTestCompetition(server, competitionOptions);
  if (club) {
    await server.database
      .update(clubs)
      .set(club)
      .where(eq(clubs.id, competition.club.id));
  }
  return {
    ...(await competition.createPass(pass)),
    competition,
    admin: competition.club.admin,
  };
}

async function signInDevice({code, password}, options = {}) {
  const {token} = await server.api.signInPass({
    body: {code, password, deviceId: randomUUID(), ...options},
  });
  return createApiClient(server.url, token);
}

/** Resolves to 'OK' or to the error code. */
function getOutcome(request) {
  return request.then(
    () => 'OK',
    error => error.code,
  );
}

describe('credentials', () => {
  test('of a pass give its role, apparatus and fields', async () => {
    const pass = await createPass({pass: {fields: ['E2']}});
    const api = await signInDevice(pass);
    expect(await api.getIdentity()).toMatchObject({
      role: 'judge',
      apparatusId: pass.apparatusId,
      fields: ['E2'],
    });
  });

  test('that are wrong in any part get one and the same error', async () => {
    const pass = await createPass();
    const attempts = [
      signInPassClient(server.url, {...pass, code: '000000'}),
      signInPassClient(server.url, {...pass, password: generatePassPassword()}),
      signInPassClient(server.url, {...pass, password: `${pass.password}X`}),
      signInAdminClient(server.url, {
        ...pass.admin,
        email: 'unknown@example.org',
      }),
      signInAdminClient(server.url, {...pass.admin, password: 'wrong'}),
    ];
    const messages = await Promise.all(
      attempts.map(attempt => attempt.catch(error => error.message)),
    );
    expect([...new Set(messages)]).toEqual([
      expect.stringContaining('INVALID_CREDENTIALS'),
    ]);
  });

  test("of a pass do not work with another competition's code", async () => {
    const [{code}, {password}] = [await createPass(), await createPass()];
    expect(await getOutcome(signInDevice({code, password}))).toBe(
      'INVALID_CREDENTIALS',
    );
  });

  test('ignore case, spaces and dashes', async () => {
    const {code, password} = await createPass();
    const typed = {
      code: [...code.toLowerCase()].join(' '),
      password: password.toLowerCase().replace('-', ' – ').replace('-', ''),
    };
    expect(await getOutcome(signInDevice(typed))).toBe('OK');
  });

  test('leave out look-alike characters', () => {
    const passwords = range(200).map(
      () => generatePassPassword() + generateAdminPassword(),
    );
    expect(passwords.join('')).not.toMatch(/[0OQ1IL2Z5S8B]/);
  });

  test('and tokens are stored only as hashes', async () => {
    const pass = await createPass();
    const secrets = [pass.password, pass.admin.password].flatMap(password => [
      password,
      password.replaceAll('-', ''),
    ]);
    const {token} = await signInDevice(pass);
    expect(await searchDatabase(server.database, [...secrets, token])).toEqual(
      [],
    );
  });
});

describe.each([
  ['PASS_NOT_VALID_TODAY', {pass: OTHER_DAY}],
  ['PASS_REVOKED', {pass: {revoked: true}}],
  ['COMPETITION_NOT_LIVE', {competition: {status: 'draft'}}],
  ['COMPETITION_CLOSED', {competition: {status: 'closed'}}],
  ['LICENCE_EXPIRED', {club: {licenceValidUntil: '2020-01-01'}}],
  ['CLUB_SUSPENDED', {club: {status: 'suspended'}}],
])('%s', (errorCode, options) => {
  test('is reported only once the password is right', async () => {
    const pass = await createPass(options);
    expect(
      await getOutcome(signInDevice({...pass, password: `${pass.password}X`})),
    ).toBe('INVALID_CREDENTIALS');
    expect(await getOutcome(signInDevice(pass))).toBe(errorCode);
  });
});

describe('valid days', () => {
  test.each(['draft', 'closed'])(
    'are checked before the status %s',
    async status => {
      const pass = await createPass({competition: {status}, pass: OTHER_DAY});
      expect(await getOutcome(signInDevice(pass))).toBe('PASS_NOT_VALID_TODAY');
    },
  );

  test.each([
    [
      'a 24-hour day',
      'Pacific/Auckland',
      '2025-06-14',
      '2025-06-13T12:00Z',
      '2025-06-14T12:00Z',
    ],
    [
      'a 24-hour day',
      'Asia/Kathmandu',
      '2025-06-14',
      '2025-06-13T18:15Z',
      '2025-06-14T18:15Z',
    ],
    [
      'a 23-hour day',
      'Europe/Prague',
      '2025-03-30',
      '2025-03-29T23:00Z',
      '2025-03-30T22:00Z',
    ],
    [
      'a 25-hour day',
      'America/Vancouver',
      '2025-11-02',
      '2025-11-02T07:00Z',
      '2025-11-03T08:00Z',
    ],
    [
      'a day that skips midnight',
      'America/Santiago',
      '2024-09-08',
      '2024-09-08T04:00Z',
      '2024-09-09T03:00Z',
    ],
  ])(
    'run from local midnight to local midnight on %s in %s',
    async (_name, timeZone, date, start, end) => {
      const pass = await createPass({competition: {timeZone, date}});
      const outcomes = [];
      for (const instantMs of [start, end]
        .map(Date.parse)
        .flatMap(boundaryMs => [boundaryMs - 1, boundaryMs])) {
        server.clock.setNow(new Date(instantMs));
        outcomes.push(await getOutcome(signInPassClient(server.url, pass)));
      }
      expect(outcomes).toEqual([
        'PASS_NOT_VALID_TODAY',
        'OK',
        'OK',
        'PASS_NOT_VALID_TODAY',
      ]);
    },
  );

  test('end a running session at local midnight', async () => {
    const pass = await createPass({
      competition: {timeZone: 'Europe/Prague', date: '2025-06-14'},
    });
    server.clock.setNow('2025-06-14T21:59:59Z');
    const api = await signInDevice(pass);
    server.clock.setNow('2025-06-14T22:00:00Z');
    expect(await getOutcome(api.getIdentity())).toBe('PASS_NOT_VALID_TODAY');
  });
});

test("the licence's last day counts, and the next day does not", async () => {
  const {admin} = await createPass({
    club: {licenceValidUntil: '2025-06-14', timeZone: 'Europe/Prague'},
  });
  server.clock.setNow('2025-06-14T21:59:59Z');
  expect(await getOutcome(signInAdminClient(server.url, admin))).toBe('OK');
  server.clock.setNow('2025-06-14T22:00:00Z');
  expect(await getOutcome(signInAdminClient(server.url, admin))).toBe(
    'LICENCE_EXPIRED',
  );
});

describe("a judge's pass", () => {
  test('prompts before it moves to a second device', async () => {
    const pass = await createPass();
    const firstApi = await signInDevice(pass);
    expect(await getOutcome(signInDevice(pass))).toBe('PASS_IN_USE');
    expect(await getOutcome(firstApi.getIdentity())).toBe('OK');
  });

  test('ends the older session when it moves', async () => {
    const pass = await createPass();
    const {token} = await signInDevice(pass);
    const {closed} = await openTestSocket(
      server.url,
      token,
      pass.competitionId,
    );
    await signInDevice(pass, {shouldReplaceDevice: true});
    expect(await closed).toMatchObject({reason: 'SESSION_ENDED'});
  });

  test('is audited and reported to the dashboard when it moves', async () => {
    const pass = await createPass();
    await signInDevice(pass);
    const {listEvents} = await openTestSocket(
      server.url,
      pass.competition.adminApi.token,
      pass.competitionId,
    );
    await signInDevice(pass, {shouldReplaceDevice: true});
    await expect.poll(() => listEvents('dashboard.changed')).not.toEqual([]);
    expect(
      await server.database
        .select()
        .from(auditEntries)
        .where(eq(auditEntries.targetId, pass.id)),
    ).toMatchObject([{action: 'passDeviceReplaced'}]);
  });

  test('signs in again on its own device without a question', async () => {
    const [pass, deviceId] = [await createPass(), randomUUID()];
    await signInDevice(pass, {deviceId});
    expect(await getOutcome(signInDevice(pass, {deviceId}))).toBe('OK');
  });

  test('is free for another device after a sign-out', async () => {
    const pass = await createPass();
    await (await signInDevice(pass)).signOut();
    expect(await getOutcome(signInDevice(pass))).toBe('OK');
  });
});

test("a viewer's pass works on many devices", async () => {
  const pass = await createPass({pass: {role: 'viewer'}});
  const apis = [await signInDevice(pass), await signInDevice(pass)];
  expect(
    await Promise.all(apis.map(api => getOutcome(api.getIdentity()))),
  ).toEqual(['OK', 'OK']);
});

test('a missing right gives FORBIDDEN and keeps the session', async () => {
  const api = await signInDevice(await createPass());
  expect(await getOutcome(api.listColleagues())).toBe('FORBIDDEN');
  expect(await getOutcome(api.getIdentity())).toBe('OK');
});
