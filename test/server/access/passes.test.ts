import {addDays, MAX_PASS_COUNT} from '@chalkmark/contract';
import {eq} from 'drizzle-orm';
import {range} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import {afterAll, afterEach, expect, test} from 'vitest';
import {auditEntries} from '../../../backend/src/audit/tables';
import {insertRows} from '../../../backend/src/database/insertRows';
import {accessPasses} from '../../../backend/src/passes/tables';
import {signInPassClient} from '../../../dev/apiClient';
import {
  createSubmission,
  createTestCompetition,
} from '../../support/testCompetition';
import {startTestServer} from '../../support/testServer';
import {openTestSocket} from '../../support/testSocket';

const server = await startTestServer();
afterEach(() => server.clock.setNow(null));
afterAll(() => server.close());

async function createPassFixture(options) {
  const competition = await createTestCompetition(server, options);
  const {adminApi, params, program} = competition;
  const details = {
    label: 'Beam E1',
    role: 'judge',
    apparatusId: program.apparatus[0].id,
    fields: ['E1'],
    categoryIds: null,
    validDays: [program.competition.startDate],
  };
  return {
    ...competition,
    details,
    issuePasses: (...overrides) =>
      adminApi.createPasses({
        params,
        body: {passes: overrides.map(changes => ({...details, ...changes}))},
      }),
    updatePass: (pass, changes) =>
      adminApi.updatePass({
        params: {...params, passId: pass.id},
        body: {...details, ...changes},
      }),
    revokePass: pass =>
      adminApi.revokePass({params: {...params, passId: pass.id}}),
    resetPassword: pass =>
      adminApi.resetPassPasswords({params, body: {passIds: [pass.id]}}),
    listPasses: () => adminApi.listPasses({params}),
    signIn: ({password}) =>
      server.api.signInPass({body: {code: program.competition.code, password}}),
    async connectJudge() {
      const judge = await competition.createPassApi({fields: ['E1']});
      return {
        judge,
        pass: judge.pass,
        ...(await openTestSocket(server.url, judge.token, competition.id)),
      };
    },
  };
}

test('each issued password signs in with the rights of its own pass', async () => {
  const {issuePasses, signIn} = await createPassFixture();
  const rights = [
    {role: 'viewer', apparatusId: null, fields: []},
    {role: 'judge', fields: ['E2']},
    {role: 'panelHead', fields: ['D', 'NS']},
  ];
  const sessions = await Promise.all(
    (await issuePasses(...rights)).map(signIn),
  );
  expect(sessions.map(session => session.identity)).toMatchObject(rights);
});

test('a password is stored only as a hash and is never returned again', async () => {
  const {id, issuePasses, listPasses} = await createPassFixture();
  const [{password}] = await issuePasses({});
  const rows = await Promise.all(
    [accessPasses, auditEntries].map(table =>
      server.database.select().from(table).where(eq(table.competitionId, id)),
    ),
  );
  const listed = JSON.stringify(await listPasses());
  expect(JSON.stringify(rows) + listed).not.toContain(password.slice(-5));
  expect(listed).not.toContain('argon2');
});

test.each(['apparatusId', 'categoryIds'])(
  "a batch with another competition's %s issues no pass",
  async field => {
    const {program} = await createTestCompetition(server);
    const foreign = {
      apparatusId: program.apparatus[0].id,
      categoryIds: [program.categories[0].id],
    };
    const {issuePasses, listPasses} = await createPassFixture();
    await expect(
      issuePasses({}, {[field]: foreign[field]}),
    ).rejects.toMatchObject({code: 'NOT_FOUND', field});
    expect(await listPasses()).toEqual([]);
  },
);

test('a batch that exceeds the pass limit issues no pass', async () => {
  const {id, details, issuePasses, listPasses} = await createPassFixture();
  await insertRows(
    server.database,
    accessPasses,
    range(MAX_PASS_COUNT - 1).map(index => ({
      ...details,
      competitionId: id,
      selector: String(index),
      passwordHash: '',
    })),
  );
  await expect(issuePasses({}, {})).rejects.toMatchObject({
    code: 'LIMIT_REACHED',
  });
  expect(await listPasses()).toHaveLength(MAX_PASS_COUNT - 1);
});

test('a closed competition issues no pass', async () => {
  const {issuePasses} = await createPassFixture({status: 'closed'});
  await expect(issuePasses({})).rejects.toMatchObject({
    code: 'COMPETITION_READ_ONLY',
  });
});

test.each(['updatePass', 'revokePass', 'resetPassword'])(
  "%s does not find another competition's pass",
  async operation => {
    const other = await createTestCompetition(server);
    const fixture = await createPassFixture();
    await expect(
      fixture[operation](await other.createPass()),
    ).rejects.toMatchObject({code: 'NOT_FOUND'});
  },
);

test("a signed-in judge's rights follow an edit", async () => {
  const {createPassApi, updatePass, getRoutineKey, fetchRoutine} =
    await createPassFixture();
  const judge = await createPassApi({fields: ['E1']});
  await updatePass(judge.pass, {fields: ['E2']});
  await judge.submitMark({body: createSubmission(getRoutineKey(), 'E2', 500)});
  await expect(
    judge.submitMark({body: createSubmission(getRoutineKey(), 'E1', 500)}),
  ).rejects.toMatchObject({code: 'FORBIDDEN'});
  expect(Object.keys((await fetchRoutine(getRoutineKey())).fields)).toEqual([
    'E2',
  ]);
});

test('removing today from a pass closes its socket', async () => {
  const {connectJudge, updatePass} = await createPassFixture();
  const {pass, closed} = await connectJudge();
  await updatePass(pass, {validDays: [addDays(pass.validDays[0], 2)]});
  expect(await closed).toMatchObject({reason: 'PASS_NOT_VALID_TODAY'});
});

test.each([
  ['viewer', ['D']],
  ['judge', []],
])('a %s cannot be given the fields %j', async (role, fields) => {
  const {createPass, updatePass} = await createPassFixture();
  await expect(
    updatePass(await createPass({role}), {fields}),
  ).rejects.toMatchObject({code: 'INVALID_INPUT', field: 'fields'});
});

test('a new password ends the old session and the old password', async () => {
  const {connectJudge, resetPassword, signIn} = await createPassFixture();
  const {pass, closed} = await connectJudge();
  await resetPassword(pass);
  expect(await closed).toMatchObject({reason: 'SESSION_ENDED'});
  await expect(signIn(pass)).rejects.toMatchObject({
    code: 'INVALID_CREDENTIALS',
  });
});

test('a new password signs a replacement phone in to the same pass', async () => {
  const {createPassApi, resetPassword, signIn} = await createPassFixture();
  const {pass} = await createPassApi();
  const [renewedPass] = await resetPassword(pass);
  expect((await signIn(renewedPass)).identity.id).toBe(pass.id);
});

test('revoking sends pass.revoked and closes the socket', async () => {
  const {connectJudge, revokePass} = await createPassFixture();
  const {pass, closed, listEvents} = await connectJudge();
  await revokePass(pass);
  expect(await closed).toMatchObject({reason: 'PASS_REVOKED'});
  expect(listEvents('pass.revoked')).toHaveLength(1);
});

test('a judge who was offline receives the revocation at the next request', async () => {
  const {createPassApi, revokePass} = await createPassFixture();
  const judge = await createPassApi();
  await revokePass(judge.pass);
  await expect(judge.getIdentity()).rejects.toMatchObject({
    code: 'PASS_REVOKED',
  });
});

test('revoking twice is audited once', async () => {
  const {createPass, revokePass} = await createPassFixture();
  const pass = await createPass();
  await Promise.all([revokePass(pass), revokePass(pass)]);
  expect(
    await server.database.$count(
      auditEntries,
      eq(auditEntries.targetId, pass.id),
    ),
  ).toBe(1);
});

test.each(['updatePass', 'resetPassword'])(
  '%s rejects a revoked pass',
  async operation => {
    const fixture = await createPassFixture();
    const pass = await fixture.revokePass(await fixture.createPass());
    await expect(fixture[operation](pass)).rejects.toMatchObject({
      code: 'PASS_ALREADY_REVOKED',
    });
  },
);

test("the list follows a judge's connection and keeps the last contact", async () => {
  const {connectJudge, listPasses} = await createPassFixture();
  const {socket} = await connectJudge();
  await expect
    .poll(listPasses, {timeout: 10_000})
    .toMatchObject([{isOnline: true}]);
  socket.close();
  await expect
    .poll(listPasses, {timeout: 10_000})
    .toMatchObject([{isOnline: false, lastContactAt: expect.any(String)}]);
});

test('the list shows that a pass moved to another device', async () => {
  const {createPassApi, listPasses} = await createPassFixture();
  const {pass} = await createPassApi();
  expect(await listPasses()).toMatchObject([{deviceReplacedAt: null}]);
  await signInPassClient(server.url, pass);
  expect(await listPasses()).toMatchObject([
    {deviceReplacedAt: expect.any(String)},
  ]);
});

test.each([
  ['2026-04-04T10:59:00Z', 'upcoming'],
  ['2026-04-04T11:00:00Z', 'today'],
  ['2026-04-05T11:59:00Z', 'today'],
  ['2026-04-05T12:00:00Z', 'expired'],
])(
  'at %s a pass for the 25-hour day in Auckland is %s',
  async (instant, validity) => {
    server.clock.setNow(instant);
    const {issuePasses} = await createPassFixture({
      timeZone: 'Pacific/Auckland',
      date: '2026-04-05',
    });
    expect(await issuePasses({})).toMatchObject([{validity}]);
  },
);

test('a retry with the same id returns a working password and adds no pass', async () => {
  const {issuePasses, listPasses, signIn} = await createPassFixture();
  const id = randomUUID();
  await issuePasses({id});
  const [retriedPass] = await issuePasses({id});
  expect((await signIn(retriedPass)).identity).toMatchObject({id});
  expect(await listPasses()).toHaveLength(1);
});

test("a new pass cannot take the id of another competition's", async () => {
  const other = await createPassFixture();
  const [otherPass] = await other.issuePasses({});
  const {issuePasses} = await createPassFixture();
  await expect(issuePasses({id: otherPass.id})).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
  expect((await other.signIn(otherPass)).identity.id).toBe(otherPass.id);
});
