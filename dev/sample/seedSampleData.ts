import {
  indexProgram,
  type Competition,
  type Program,
} from '@chalkmark/contract';
import {and, eq, inArray} from 'drizzle-orm';
import {findAdminByEmail} from '../../backend/src/accounts/admins';
import {adminUsers} from '../../backend/src/accounts/tables';
import {getPassSelector, hashPassword} from '../../backend/src/auth/secrets';
import {getLocalDate} from '../../backend/src/clock';
import {deleteCompetitionRows} from '../../backend/src/competitions/deleteCompetition';
import type {Database} from '../../backend/src/database/database';
import {accessPasses} from '../../backend/src/passes/tables';
import {signInAdminClient, type ApiClient} from '../apiClient';
import {insertClub, type ClubOptions} from '../fixtures/insertClub';
import {insertPass} from '../fixtures/insertPass';
import {createJudgeClients} from '../judgeClients';
import {EMPTY_CLUB_ADMIN, SAMPLE_ADMIN, SAMPLE_PASSWORDS} from './sampleLogins';
import {scoreSampleCompetition} from './scoreSampleCompetition';
import {
  SAMPLE_COMPETITION_NAME,
  setUpSampleCompetition,
} from './setUpSampleCompetition';

/** Creates the club if its administrator is missing. Otherwise restores the password, so that the printed one always works. */
async function ensureClub(
  database: Database,
  options: ClubOptions & {email: string; password: string},
): Promise<void> {
  const admin = await findAdminByEmail(database, options.email);
  if (admin) {
    await database
      .update(adminUsers)
      .set({passwordHash: await hashPassword(options.password)})
      .where(eq(adminUsers.id, admin.id));
  } else {
    await insertClub(database, options);
  }
}

/** Gives the pass labelled `label` a known password in place of its generated one. */
async function overwritePass(
  database: Database,
  {competition}: Program,
  label: string,
  password: string,
  changes: Partial<typeof accessPasses.$inferInsert> = {},
): Promise<void> {
  await database
    .update(accessPasses)
    .set({
      ...changes,
      selector: getPassSelector(password),
      passwordHash: await hashPassword(password),
    })
    .where(
      and(
        eq(accessPasses.competitionId, competition.id),
        eq(accessPasses.label, label),
      ),
    );
}

async function createSampleCompetition(
  database: Database,
  serverUrl: string,
  api: ApiClient,
): Promise<Competition> {
  const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
  const program = indexProgram(
    await setUpSampleCompetition(
      api,
      getLocalDate(new Date(), timeZone),
      timeZone,
    ),
  );
  const judges = await createJudgeClients(serverUrl, api, program);
  await scoreSampleCompetition(api, judges, program);
  await judges.signOut();
  // The known passwords come last, so that they identify a sample whose seeding finished.
  await overwritePass(database, program, 'Beam E2', SAMPLE_PASSWORDS.judge);
  await overwritePass(database, program, 'Beam D', SAMPLE_PASSWORDS.panelHead, {
    label: 'Beam panel head',
    role: 'panelHead',
    fields: ['E1', 'E3', 'E4', 'D', 'NS'],
  });
  await insertPass(database, program, {
    role: 'viewer',
    password: SAMPLE_PASSWORDS.viewer,
  });
  return program.competition;
}

async function ensureSampleCompetition(
  database: Database,
  serverUrl: string,
  api: ApiClient,
): Promise<Competition> {
  const competitions = (await api.listCompetitions()).filter(
    competition => !competition.isAnonymised,
  );
  const samplePasses = await database
    .select()
    .from(accessPasses)
    .where(
      inArray(
        accessPasses.selector,
        Object.values(SAMPLE_PASSWORDS).map(getPassSelector),
      ),
    );
  const sample = competitions.find(({id}) =>
    samplePasses.some(pass => pass.competitionId === id),
  );
  if (!sample) {
    const unfinishedSample = competitions.find(
      ({name}) => name === SAMPLE_COMPETITION_NAME,
    );
    if (unfinishedSample) {
      await deleteCompetitionRows(database, unfinishedSample.id);
    }
    return createSampleCompetition(database, serverUrl, api);
  }

  const params = {competitionId: sample.id};
  if (sample.status === 'closed') {
    await api.reopenCompetition({
      params,
      body: {reason: 'The development server started'},
    });
  }
  const today = getLocalDate(new Date(), sample.timeZone);
  if (today < sample.startDate || today > sample.endDate) {
    // The rounds and the passes' valid days move with the dates.
    await api.updateCompetition({
      params,
      body: {...sample, startDate: today, endDate: today},
    });
  }
  return sample;
}

/** Ensures one empty club, and one with a half-scored competition that is live today. Running it again adds nothing. */
export async function seedSampleData(
  database: Database,
  serverUrl: string,
): Promise<Competition> {
  await ensureClub(database, {
    ...EMPTY_CLUB_ADMIN,
    name: 'Northgate Gym Club',
    displayName: 'Alex Moor',
  });
  await ensureClub(database, SAMPLE_ADMIN);
  const api = await signInAdminClient(serverUrl, SAMPLE_ADMIN);
  const competition = await ensureSampleCompetition(database, serverUrl, api);
  await api.signOut();
  return competition;
}
