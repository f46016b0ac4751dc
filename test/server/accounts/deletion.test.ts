import dayjs from 'dayjs';
import {eq} from 'drizzle-orm';
import {
  afterAll,
  afterEach,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import {adminUsers} from '../../../backend/src/accounts/tables';
import {auditEntries} from '../../../backend/src/audit/tables';
import {authenticateClient} from '../../../backend/src/auth/authenticate';
import {hashToken} from '../../../backend/src/auth/secrets';
import {sessions} from '../../../backend/src/auth/tables';
import {runCleanup} from '../../../backend/src/deletion/cleanupJob';
import {requestAdminDeletion} from '../../../backend/src/deletion/requestAdminDeletion';
import {readProgram} from '../../../backend/src/program/readCompetition';
import {
  createColleague,
  createEmail,
  searchDatabase,
} from '../../support/testAccounts';
import {createTestCompetition} from '../../support/testCompetition';
import {startTestServer} from '../../support/testServer';
import {openTestSocket} from '../../support/testSocket';

const server = await startTestServer();
afterAll(() => server.close());
afterEach(() => server.clock.setNow(null));

function deleteOwner({adminApi}, transfers = []) {
  return adminApi.requestAccountDeletion({body: {transfers}});
}

/** Leaves the database as a server does that dies right after it records the request. */
async function recordDeletionRequest({adminApi}) {
  const principal = await authenticateClient(
    server.context,
    hashToken(adminApi.token),
  );
  await requestAdminDeletion(server.context, principal, []);
}

async function loadCompetition({id}) {
  return (await readProgram(server.context, id)).competition;
}

describe("deleting an administrator's account", () => {
  test('is previewed with her own competitions only', async () => {
    const competition = await createTestCompetition(server);
    const colleague = await createColleague(server, competition.club.id);
    expect(await competition.adminApi.previewAccountDeletion()).toMatchObject([
      {id: competition.id, status: 'live', gymnastCount: 4},
    ]);
    expect(await colleague.api.previewAccountDeletion()).toEqual([]);
  });

  test('signs her out at once and closes her socket', async () => {
    const competition = await createTestCompetition(server);
    const {closed} = await openTestSocket(
      server.url,
      competition.adminApi.token,
      competition.id,
    );
    await deleteOwner(competition);
    expect(await closed).toMatchObject({reason: 'SESSION_ENDED'});
  });

  test('removes her name and address from every table', async () => {
    const {club} = await createTestCompetition(server);
    const {api, email, id} = await createColleague(
      server,
      club.id,
      'Xenia Quist',
    );
    await server.api.requestPasswordReset({body: {email}});
    await api.requestAccountDeletion({body: {}});
    expect(
      await searchDatabase(server.database, [email, 'Xenia Quist', id]),
    ).toEqual([]);
  });

  test('deletes her drafts', async () => {
    const competition = await createTestCompetition(server, {status: 'draft'});
    await deleteOwner(competition);
    expect(await searchDatabase(server.database, [competition.id])).toEqual([]);
  });

  test('anonymises her closed competitions', async () => {
    const competition = await createTestCompetition(server, {status: 'closed'});
    await deleteOwner(competition);
    expect(await loadCompetition(competition)).toMatchObject({
      isAnonymised: true,
    });
  });

  test('lets the judges of her live competition go on', async () => {
    const competition = await createTestCompetition(server);
    const judge = await competition.createPassApi();
    await deleteOwner(competition);
    expect(await judge.getProgram({params: competition.params})).toMatchObject({
      competition: {status: 'live', isAnonymisationPending: true},
      gymnasts: competition.program.gymnasts.map(({lastName}) => ({lastName})),
    });
  });

  test('anonymises her live competition when a colleague closes it', async () => {
    const competition = await createTestCompetition(server);
    const {api} = await createColleague(server, competition.club.id);
    await deleteOwner(competition);
    const program = await api.closeCompetition({params: competition.params});
    expect(program.gymnasts.map(gymnast => gymnast.lastName)).toEqual([
      '',
      '',
      '',
      '',
    ]);
  });

  test('leaves a competition that she hands to a colleague unchanged', async () => {
    const competition = await createTestCompetition(server, {status: 'closed'});
    const colleague = await createColleague(server, competition.club.id);
    await deleteOwner(competition, [
      {competitionId: competition.id, adminId: colleague.id},
    ]);
    expect(await colleague.api.previewAccountDeletion()).toMatchObject([
      {id: competition.id},
    ]);
    expect(await readProgram(server.context, competition.id)).toEqual(
      competition.program,
    );
  });

  test.each([
    [
      "to another club's administrator",
      (own, other) => ({competitionId: own.id, adminId: other.club.admin.id}),
    ],
    [
      'to herself',
      own => ({competitionId: own.id, adminId: own.club.admin.id}),
    ],
    [
      "of another club's competition",
      (_own, other, colleague) => ({
        competitionId: other.id,
        adminId: colleague.id,
      }),
    ],
  ])('is rejected whole with a transfer %s', async (_name, buildTransfer) => {
    const [own, other] = [
      await createTestCompetition(server),
      await createTestCompetition(server),
    ];
    const transfer = buildTransfer(
      own,
      other,
      await createColleague(server, own.club.id),
    );
    await expect(deleteOwner(own, [transfer])).rejects.toMatchObject({
      code: 'NOT_FOUND',
    });
    expect(await own.adminApi.previewAccountDeletion()).toHaveLength(1);
  });

  test('is finished after a restart halfway', async () => {
    const competition = await createTestCompetition(server, {status: 'closed'});
    await recordDeletionRequest(competition);
    await server.restart();
    await expect
      .poll(() =>
        server.database.$count(
          adminUsers,
          eq(adminUsers.id, competition.club.admin.id),
        ),
      )
      .toBe(0);
    expect(await loadCompetition(competition)).toMatchObject({
      isAnonymised: true,
    });
  });

  test('is finished once when two servers clean up together', async () => {
    const secondServer = await startTestServer({
      databaseUrl: server.databaseUrl,
    });
    onTestFinished(() => secondServer.close());
    const competition = await createTestCompetition(server, {status: 'closed'});
    await recordDeletionRequest(competition);
    await Promise.all([
      runCleanup(server.context),
      runCleanup(secondServer.context),
    ]);
    expect(
      await server.database
        .select()
        .from(auditEntries)
        .where(eq(auditEntries.competitionId, competition.id)),
    ).toMatchObject([{action: 'competitionAnonymised'}]);
  });
});

describe('a live competition whose owner is deleted', () => {
  const OPTIONS = {date: '2040-05-05', timeZone: 'America/Vancouver'};
  const LOCAL_MIDNIGHT = dayjs('2040-05-06T07:00:00Z');

  test.each([
    [
      'stays live until the end of its last local day',
      -1,
      {status: 'live', isAnonymised: false},
    ],
    [
      'closes and is anonymised after its last local day',
      0,
      {status: 'closed', isAnonymised: true},
    ],
  ])('%s', async (_name, offsetSeconds, expected) => {
    const competition = await createTestCompetition(server, OPTIONS);
    await deleteOwner(competition);
    server.clock.setNow(LOCAL_MIDNIGHT.add(offsetSeconds, 'second').toDate());
    await runCleanup(server.context);
    expect(await loadCompetition(competition)).toMatchObject(expected);
  });

  test('does not close by itself while the club has an administrator', async () => {
    const competition = await createTestCompetition(server, OPTIONS);
    await createColleague(server, competition.club.id);
    await deleteOwner(competition);
    server.clock.setNow(LOCAL_MIDNIGHT.toDate());
    await runCleanup(server.context);
    expect(await loadCompetition(competition)).toMatchObject({status: 'live'});
  });
});

describe('the cleanup', () => {
  test.each([
    [1, 29],
    [0, 31],
  ])(
    'leaves %i sessions %i days after a sign-in',
    async (expectedCount, dayCount) => {
      const {club} = await createTestCompetition(server);
      server.clock.setNow(dayjs().add(dayCount, 'day').toDate());
      await runCleanup(server.context);
      expect(
        await server.database.$count(
          sessions,
          eq(sessions.adminId, club.admin.id),
        ),
      ).toBe(expectedCount);
    },
  );

  test('removes the address of an expired invitation', async () => {
    const {adminApi} = await createTestCompetition(server);
    const email = createEmail();
    await adminApi.inviteColleague({body: {email, displayName: 'Sam'}});
    server.clock.setNow(dayjs().add(8, 'day').toDate());
    await runCleanup(server.context);
    expect(await searchDatabase(server.database, [email])).toEqual([]);
  });
});
