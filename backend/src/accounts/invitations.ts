import type {ColleagueList} from '@chalkmark/contract';
import type {Language} from '@chalkmark/terms';
import {and, eq} from 'drizzle-orm';
import {generateAccountCode} from '../auth/secrets';
import {clubs} from '../clubs/tables';
import type {ServerContext} from '../context';
import type {Database} from '../database/database';
import {ApiError, requireFound} from '../http/ApiError';
import {deliverMail, requireMailer} from '../mail/deliverMail';
import {matchUsableCodes, storeAccountCode} from './accountCodes';
import {buildAccountExistsMail, buildInvitationMail} from './accountMails';
import {
  createAccountExistsError,
  findAdminByEmail,
  matchActiveAdmins,
  type NewAdmin,
} from './admins';
import {accountCodes, adminUsers} from './tables';

/** Counts a club's administrators and pending invitations together. */
const MAX_ADMIN_COUNT = 100;

type InvitationContext = Pick<
  ServerContext,
  'database' | 'mailer' | 'clock' | 'publicUrl'
>;

export async function listInvitations(
  {database, clock}: InvitationContext,
  clubId: string,
): Promise<ColleagueList['invitations']> {
  const rows = await database
    .select()
    .from(accountCodes)
    .where(
      and(
        eq(accountCodes.clubId, clubId),
        eq(accountCodes.purpose, 'invitation'),
        matchUsableCodes(clock.getNow()),
      ),
    )
    .orderBy(accountCodes.displayName);
  return rows.map(({id, displayName, email, expiresAt}) => ({
    id,
    displayName,
    email,
    expiresAt: expiresAt.toISOString(),
  }));
}

async function assertBelowAdminLimit(
  context: InvitationContext,
  {clubId, email}: NewAdmin,
): Promise<void> {
  const adminCount = await context.database.$count(
    adminUsers,
    matchActiveAdmins(clubId),
  );
  const invitations = await listInvitations(context, clubId);
  const otherInvitations = invitations.filter(
    invitation => invitation.email !== email,
  );
  if (adminCount + otherInvitations.length >= MAX_ADMIN_COUNT) {
    throw new ApiError(
      'LIMIT_REACHED',
      `a club has at most ${MAX_ADMIN_COUNT} administrators and invitations`,
      {details: {limit: MAX_ADMIN_COUNT}},
    );
  }
}

/**
 * Mails an invitation code. An address that belongs to another club is mailed an explanation instead of the code.
 * It takes the same steps and is listed as invited too, so that the caller cannot distinguish the two cases.
 */
export async function inviteAdmin(
  context: InvitationContext,
  {language = 'en', ...newAdmin}: NewAdmin & {language?: Language},
): Promise<void> {
  const {database, clock, publicUrl} = context;
  const {clubId, email} = newAdmin;
  const mailer = requireMailer(context.mailer);
  const [club] = await database
    .select()
    .from(clubs)
    .where(eq(clubs.id, clubId));
  const clubName = requireFound(club, 'clubId').name;
  const existingAdmin = await findAdminByEmail(database, email);
  if (existingAdmin?.clubId === clubId) {
    throw createAccountExistsError();
  }
  await assertBelowAdminLimit(context, newAdmin);

  const code = generateAccountCode();
  const mailOptions = {email, language, publicUrl};
  // The mail goes first, so that a failed delivery leaves an earlier invitation valid.
  await deliverMail(
    mailer,
    existingAdmin
      ? buildAccountExistsMail(mailOptions, clubName)
      : buildInvitationMail(mailOptions, clubName, code),
  );
  await storeAccountCode(
    database,
    {...newAdmin, purpose: 'invitation'},
    code,
    clock.getNow(),
  );
}

export async function cancelInvitation(
  database: Database,
  clubId: string,
  invitationId: string,
): Promise<void> {
  const [invitation] = await database
    .delete(accountCodes)
    .where(
      and(
        eq(accountCodes.id, invitationId),
        eq(accountCodes.clubId, clubId),
        eq(accountCodes.purpose, 'invitation'),
      ),
    )
    .returning({id: accountCodes.id});
  requireFound(invitation, 'invitationId');
}
