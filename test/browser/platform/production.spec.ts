import {CLOSE_CODE_UNAUTHORIZED} from '@chalkmark/contract';
import {once} from 'node:events';
import {connect} from 'node:net';
import {pino} from 'pino';
import {openDatabase} from '../../../backend/src/database/database';
import {signInAdminClient} from '../../../dev/apiClient';
import {findDevTraces} from '../../../dev/findDevTraces';
import {expect, signInPass} from '../../support/browser/browserTest';
import {clickButton} from '../../support/browser/buttonSteps';
import {submitDialog} from '../../support/browser/competitionSteps';
import {downloadFile} from '../../support/browser/exportSteps';
import {sendMarks} from '../../support/browser/judgeSteps';
import {
  deleteAccount,
  redeemCodeAndSignIn,
  registerClub,
  runOperator,
  setUpLiveCompetition,
} from '../../support/browser/productionSteps';
import {test} from '../../support/browser/productionTest';
import {readPdfPages, readXlsxSheets} from '../../support/exportFiles';
import {searchDatabase} from '../../support/testAccounts';
import {openTestSocket} from '../../support/testSocket';

// One worker runs the whole file, so that it builds once.
test.describe.configure({mode: 'default'});

const EMAIL = 'ingrid.falk@example.org';
const ADMIN_ARGS = [`--email=${EMAIL}`, '--name=Ingrid Falkenberg'];
const START_LIST = [
  'Start number,First name,Last name,Club,Category,Birth year',
  '1,Eliška,Říhová,Sokol Vršovice,Under 12,2016',
  '2,Matilda,Oyelaran,Lakeside Flyers,Under 12,2015',
].join('\n');
const PASS_LABEL = 'Vault – Panel head';
const PERSONAL_DATA = [
  EMAIL,
  PASS_LABEL,
  ...'Ingrid Falkenberg Eliška Říhová Vršovice Matilda Oyelaran Lakeside'.split(
    ' ',
  ),
];

async function findPersonalData({databaseUrl}) {
  const database = openDatabase(databaseUrl, pino({level: 'silent'}));
  const hits = await searchDatabase(database, PERSONAL_DATA);
  await database.$client.end();
  return hits;
}

async function addAdmin(deployment, clubId) {
  const output = await runOperator(
    deployment,
    'add-admin',
    clubId,
    ...ADMIN_ARGS,
  );
  return {email: EMAIL, password: output.split('\n').at(-1)};
}

/** Starts a server, and subscribes the administrator of a new club to a competition. */
async function startSubscribedAdmin(deployment) {
  const server = await deployment.startServer();
  const clubId = await registerClub(deployment);
  const api = await signInAdminClient(
    server.url,
    await addAdmin(deployment, clubId),
  );
  const {competition} = await api.createCompetition({
    body: {
      name: 'Winter Cup',
      venue: '',
      startDate: '2090-01-01',
      endDate: '2090-01-01',
      timeZone: 'UTC',
    },
  });
  const {closed} = await openTestSocket(server.url, api.token, competition.id);
  return {server, clubId, api, closed};
}

test('over HTTPS, a club goes from its invitation to its deletion and leaves no personal data', async ({
  deployment,
  smtpListener,
  openPage,
}) => {
  await deployment.writeConfig({
    ...(await deployment.writeCertificate()),
    SMTP_URL: smtpListener.url,
    MAIL_FROM: 'Chalkmark <scores@example.org>',
  });
  const host = `127.0.0.1:${(await deployment.startServer()).port}`;
  const contextOptions = {baseURL: `https://${host}`, ignoreHTTPSErrors: true};
  const adminPage = await openPage('desktop', contextOptions);
  const judgePage = await openPage('phone', contextOptions);

  await test.step('the administrator redeems her mailed code', async () => {
    const clubId = await registerClub(deployment);
    await runOperator(
      deployment,
      'add-admin',
      clubId,
      ...ADMIN_ARGS,
      '--invite',
    );
    expect(smtpListener.messages).toMatchObject([{to: {text: EMAIL}}]);
    const [code] = smtpListener.messages[0].text.match(/^\w{5}-\w{5}-\w{5}$/m);
    await redeemCodeAndSignIn(adminPage, EMAIL, code);
  });

  await test.step("a judge's score reaches her over WSS", async () => {
    const socketUrls = new Set();
    adminPage.on('websocket', socket => socketUrls.add(socket.url()));
    await signInPass(
      judgePage,
      await setUpLiveCompetition(adminPage, START_LIST, PASS_LABEL),
    );
    await sendMarks(judgePage, 1, {
      E1: '0.5',
      E2: '0.7',
      E3: '0.8',
      E4: '1.2',
      D: '4',
      NS: '0.1',
    });
    await expect(adminPage.getByText('13.150').first()).toBeVisible();
    expect([...socketUrls]).toEqual([`wss://${host}/live`]);
  });

  await test.step('she closes the competition and exports it', async () => {
    await clickButton(adminPage, 'Close competition');
    await submitDialog(adminPage, 'Close competition');
    const protocol = await downloadFile(adminPage, 'Result protocol (PDF)');
    const workbook = await downloadFile(adminPage, 'Results for Excel (XLSX)');
    expect((await readPdfPages(protocol))[0]).toMatch(/Říhová.*13\.150/);
    expect((await readXlsxSheets(workbook))[0].data[1]).toContain(13.15);
  });

  await test.step('she deletes her account', async () => {
    const hitsBefore = (await findPersonalData(deployment)).join();
    expect(PERSONAL_DATA.filter(text => !hitsBefore.includes(text))).toEqual(
      [],
    );
    await deleteAccount(adminPage);
  });

  expect(await findPersonalData(deployment)).toEqual([]);
  const log = deployment.logLines.join();
  expect(PERSONAL_DATA.filter(text => log.includes(text))).toEqual([]);
});

test('the build holds no test login and no fake', ({buildDirectory}) => {
  expect(findDevTraces(buildDirectory)).toEqual([]);
});

test.describe("the operator's command", () => {
  test('lists its commands with no config', async ({deployment}) => {
    await deployment.writeConfig({DATABASE_URL: ''});
    expect(await runOperator(deployment, '--help')).toMatch(
      /register-club.*list-clubs.*renew-licence.*suspend-club.*restore-club.*add-admin/s,
    );
  });

  test('lists a club that it registered before any server ran', async ({
    deployment,
  }) => {
    const clubId = await registerClub(deployment);
    await addAdmin(deployment, clubId);
    expect(await runOperator(deployment, 'list-clubs')).toBe(
      `${clubId}  active  licence until 2099-12-31 (Europe/Prague)  Harbour Gymnastics  administrators: 1`,
    );
  });

  test('renews an expired licence', async ({deployment}) => {
    const {url} = await deployment.startServer();
    const clubId = await registerClub(deployment, '2020-12-31');
    const admin = await addAdmin(deployment, clubId);
    await expect(signInAdminClient(url, admin)).rejects.toMatchObject({
      code: 'LICENCE_EXPIRED',
    });

    await runOperator(
      deployment,
      'renew-licence',
      clubId,
      '--until=2099-06-30',
    );

    const api = await signInAdminClient(url, admin);
    expect((await api.getIdentity()).licenceValidUntil).toBe('2099-06-30');
  });

  test('closes the open sockets of a club that it suspends', async ({
    deployment,
  }) => {
    const {clubId, closed} = await startSubscribedAdmin(deployment);
    await runOperator(deployment, 'suspend-club', clubId);
    expect(await closed).toEqual({
      code: CLOSE_CODE_UNAUTHORIZED,
      reason: 'CLUB_SUSPENDED',
    });
  });

  test('restores a suspended club', async ({deployment}) => {
    const {clubId, api} = await startSubscribedAdmin(deployment);
    await runOperator(deployment, 'suspend-club', clubId);
    await expect(api.listCompetitions()).rejects.toMatchObject({
      code: 'CLUB_SUSPENDED',
    });
    await runOperator(deployment, 'restore-club', clubId);
    expect(await api.listCompetitions()).toHaveLength(1);
  });

  test('names SMTP_URL when it cannot invite', async ({deployment}) => {
    const clubId = await registerClub(deployment);
    const args = ['add-admin', clubId, ...ADMIN_ARGS, '--invite'];
    expect(await deployment.runEntry('operator.js', args)).toMatchObject({
      exitCode: 1,
      stderr: 'SMTP_URL is not set, so the server cannot send mail\n',
    });
  });
});

for (const [name, value] of [
  ['DATABASE_URL', ''],
  ['PORT', 'eighty'],
  ['HOST', '0.0.0.0'],
  ['TLS_CERT_FILE', 'missing.pem'],
]) {
  test(`${name}="${value}" stops start-up with one sentence`, async ({
    deployment,
  }) => {
    await deployment.writeConfig({[name]: value});
    expect(await deployment.runEntry('server.js')).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringMatching(new RegExp(`^${name} must .*\\.\n$`)),
    });
  });
}

test('SIGTERM closes sockets with code 1001 and exits with 0', async ({
  deployment,
}) => {
  const {server, closed} = await startSubscribedAdmin(deployment);
  expect(await server.stop('SIGTERM')).toBe(0);
  expect((await closed).code).toBe(1001);
});

test('SIGTERM does not wait for a TLS handshake that never ends', async ({
  deployment,
}) => {
  await deployment.writeConfig(await deployment.writeCertificate());
  const {child, port} = await deployment.startServer();
  const connection = connect(port, '127.0.0.1');
  await once(connection, 'connect');

  child.kill('SIGTERM');

  await expect.poll(() => child.exitCode).toBe(0);
});
