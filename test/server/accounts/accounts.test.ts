import dayjs from 'dayjs';
import {range} from 'es-toolkit';
import {
  afterAll,
  afterEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import {signInAdminClient} from '../../../dev/apiClient';
import {insertClub} from '../../../dev/fixtures/insertClub';
import {
  createEmail,
  findLastMail,
  findMailedCode,
  searchDatabase,
} from '../../support/testAccounts';
import {startTestServer} from '../../support/testServer';

const server = await startTestServer({publicUrl: 'https://scores.example.org'});
afterAll(() => server.close());
afterEach(() => {
  server.clock.setNow(null);
  vi.restoreAllMocks();
});

const CODE_INVALID = {code: 'ACCOUNT_CODE_INVALID'};

async function createAdmin() {
  const {admin} = await insertClub(server.database);
  return {...admin, api: await signInAdminClient(server.url, admin)};
}

async function inviteColleague(
  {api},
  email = createEmail(),
  language = undefined,
) {
  await api.inviteColleague({
    body: {email, displayName: 'Sam Ortega', language},
  });
  return {email, code: findMailedCode(server, email)};
}

async function requestReset({email}) {
  await server.api.requestPasswordReset({body: {email}});
  return {email, code: findMailedCode(server, email)};
}

function redeemCode(body) {
  return server.api.redeemAccountCode({body});
}

async function startSecondServer(options = {}) {
  const secondServer = await startTestServer({
    databaseUrl: server.databaseUrl,
    ...options,
  });
  onTestFinished(() => secondServer.close());
  return secondServer;
}

describe('an invitation', () => {
  test("gives a generated password for the inviter's club", async () => {
    const admin = await createAdmin();
    const invitation = await inviteColleague(admin);
    const {password} = await redeemCode(invitation);
    const api = await signInAdminClient(server.url, {
      email: invitation.email,
      password,
    });
    expect(await api.listColleagues()).toMatchObject({
      colleagues: [{id: admin.id}],
      invitations: [],
    });
  });

  test.each([
    ['en', 'Your invitation'],
    ['cs', 'Pozvánka'],
    ['de', 'Ihre Einladung'],
  ])('is mailed in %s with a link to the server', async (language, subject) => {
    const {email} = await inviteColleague(
      await createAdmin(),
      createEmail(),
      language,
    );
    expect(findLastMail(server, email)).toMatchObject({
      subject: expect.stringContaining(subject),
      text: expect.stringContaining(
        'https://scores.example.org/app/account-code',
      ),
    });
  });

  test('expires after seven days', async () => {
    const invitation = await inviteColleague(await createAdmin());
    server.clock.setNow(dayjs().add(7, 'day').toDate());
    await expect(redeemCode(invitation)).rejects.toMatchObject(CODE_INVALID);
  });

  test('stops working when it is cancelled', async () => {
    const admin = await createAdmin();
    const invitation = await inviteColleague(admin);
    const {invitations} = await admin.api.listColleagues();
    await admin.api.cancelInvitation({
      params: {invitationId: invitations[0].id},
    });
    await expect(redeemCode(invitation)).rejects.toMatchObject(CODE_INVALID);
  });

  test('cannot be cancelled by another club', async () => {
    const [admin, stranger] = [await createAdmin(), await createAdmin()];
    await inviteColleague(admin);
    const {invitations} = await admin.api.listColleagues();
    await expect(
      stranger.api.cancelInvitation({
        params: {invitationId: invitations[0].id},
      }),
    ).rejects.toMatchObject({code: 'NOT_FOUND'});
  });

  test('stays valid when another club invites the same address', async () => {
    const admin = await createAdmin();
    const invitation = await inviteColleague(admin);
    await inviteColleague(await createAdmin(), invitation.email);
    await redeemCode(invitation);
    expect((await admin.api.listColleagues()).colleagues).toMatchObject([
      {email: invitation.email},
    ]);
  });

  test("to another club's administrator is listed like any other", async () => {
    const [admin, stranger] = [await createAdmin(), await createAdmin()];
    await inviteColleague(admin, stranger.email);
    expect(await admin.api.listColleagues()).toMatchObject({
      colleagues: [],
      invitations: [{email: stranger.email, displayName: 'Sam Ortega'}],
    });
  });

  test("to another club's administrator mails an explanation and no code", async () => {
    const {email} = await createAdmin();
    const {code} = await inviteColleague(await createAdmin(), email);
    expect(code).toBeUndefined();
    expect(findLastMail(server, email).text).toContain(
      'already has an account',
    );
  });

  test('to a colleague is rejected', async () => {
    const admin = await createAdmin();
    await expect(inviteColleague(admin, admin.email)).rejects.toMatchObject({
      code: 'ACCOUNT_EXISTS',
    });
  });

  test('is not stored if the mail fails', async () => {
    const admin = await createAdmin();
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValue(new Error('550'));
    await expect(inviteColleague(admin)).rejects.toMatchObject({
      code: 'MAIL_NOT_SENT',
    });
    expect((await admin.api.listColleagues()).invitations).toEqual([]);
  });

  test('names the missing setting on a server without SMTP', async () => {
    const {url} = await startSecondServer({mailer: null});
    const api = await signInAdminClient(url, await createAdmin());
    await expect(inviteColleague({api})).rejects.toMatchObject({
      code: 'MAIL_NOT_CONFIGURED',
      details: {setting: 'SMTP_URL'},
    });
  });
});

describe('a password reset request', () => {
  test('gets the same response for a known and an unknown address', async () => {
    const {email} = await createAdmin();
    expect(await server.api.requestPasswordReset({body: {email}})).toEqual(
      await server.api.requestPasswordReset({body: {email: createEmail()}}),
    );
  });

  test('mails nothing to an unknown address', async () => {
    const {email} = await requestReset({email: createEmail()});
    expect(findLastMail(server, email)).toBeUndefined();
  });

  test('responds before the mail is delivered', async () => {
    const sendMail = vi
      .spyOn(server.mailer, 'sendMail')
      .mockReturnValue(new Promise(() => {}));
    await requestReset(await createAdmin());
    expect(sendMail).toHaveBeenCalledOnce();
  });

  test('leaves the current password valid', async () => {
    const admin = await createAdmin();
    await requestReset(admin);
    expect((await signInAdminClient(server.url, admin)).token).toBeTruthy();
  });

  test('is throttled across two servers, for an unknown address too', async () => {
    const email = createEmail();
    await Promise.all(range(5).map(() => requestReset({email})));
    const {api} = await startSecondServer();
    await expect(
      api.requestPasswordReset({body: {email}}),
    ).rejects.toMatchObject({code: 'TOO_MANY_REQUESTS'});
  });
});

describe('a reset code', () => {
  test('replaces the password', async () => {
    const admin = await createAdmin();
    const {password} = await redeemCode(await requestReset(admin));
    await signInAdminClient(server.url, {...admin, password});
    await expect(signInAdminClient(server.url, admin)).rejects.toMatchObject({
      code: 'INVALID_CREDENTIALS',
    });
  });

  test("ends the account's sessions", async () => {
    const admin = await createAdmin();
    await redeemCode(await requestReset(admin));
    await expect(admin.api.getIdentity()).rejects.toMatchObject({
      code: 'SESSION_ENDED',
    });
  });

  test('ignores case, spaces and dashes', async () => {
    const {email, code} = await requestReset(await createAdmin());
    expect(
      await redeemCode({email, code: code.toLowerCase().replaceAll('-', ' ')}),
    ).toHaveProperty('password');
  });

  test('works once, also when it is sent twice at the same time', async () => {
    const reset = await requestReset(await createAdmin());
    const results = await Promise.allSettled([
      redeemCode(reset),
      redeemCode(reset),
    ]);
    expect(results.map(result => result.status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
  });

  test('expires after 30 minutes', async () => {
    const reset = await requestReset(await createAdmin());
    server.clock.setNow(dayjs().add(30, 'minute').toDate());
    await expect(redeemCode(reset)).rejects.toMatchObject(CODE_INVALID);
  });

  test.each([
    ['fulfilled', 4],
    ['rejected', 5],
  ])('is %s after %i wrong attempts', async (expectedStatus, attemptCount) => {
    const reset = await requestReset(await createAdmin());
    await Promise.allSettled(
      range(attemptCount).map(() => redeemCode({...reset, code: 'WRONG'})),
    );
    const [result] = await Promise.allSettled([redeemCode(reset)]);
    expect(result.status).toBe(expectedStatus);
  });

  test('is replaced by a newer one', async () => {
    const reset = await requestReset(await createAdmin());
    await requestReset(reset);
    await expect(redeemCode(reset)).rejects.toMatchObject(CODE_INVALID);
  });

  test('does not work for another address', async () => {
    const {code} = await requestReset(await createAdmin());
    const {email} = await requestReset(await createAdmin());
    await expect(redeemCode({email, code})).rejects.toMatchObject(CODE_INVALID);
  });

  test('is stored only as a hash', async () => {
    const {code} = await requestReset(await createAdmin());
    expect(
      await searchDatabase(server.database, [code, code.replaceAll('-', '')]),
    ).toEqual([]);
  });
});

describe('a new password from Settings', () => {
  test('keeps the current session and ends the others', async () => {
    const admin = await createAdmin();
    const otherApi = await signInAdminClient(server.url, admin);
    await admin.api.regeneratePassword();
    expect(await admin.api.getIdentity()).toMatchObject({id: admin.id});
    await expect(otherApi.getIdentity()).rejects.toMatchObject({
      code: 'SESSION_ENDED',
    });
  });

  test('cancels a pending reset code', async () => {
    const admin = await createAdmin();
    const reset = await requestReset(admin);
    await admin.api.regeneratePassword();
    await expect(redeemCode(reset)).rejects.toMatchObject(CODE_INVALID);
  });
});
