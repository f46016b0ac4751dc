import type {AccountCodeRedemption} from '@chalkmark/contract';
import type {Language} from '@chalkmark/terms';
import {delay} from 'es-toolkit';
import {generateAccountCode} from '../auth/secrets';
import type {ServerContext} from '../context';
import type {Database} from '../database/database';
import {runTransaction} from '../database/transaction';
import {ApiError} from '../http/ApiError';
import {deliverMail, requireMailer} from '../mail/deliverMail';
import {describeError} from '../utilities/describeError';
import {
  attemptAccountCode,
  storeAccountCode,
  type AccountCode,
} from './accountCodes';
import {buildResetMail} from './accountMails';
import {
  createAdminWithPassword,
  findAdminByEmail,
  replacePassword,
} from './admins';

/** Far longer than the database write that only a known address causes. */
const MIN_RESPONSE_TIME_MS = 200;

async function runInUniformTime<Result>(
  work: () => Promise<Result>,
): Promise<Result> {
  const [, result] = await Promise.all([delay(MIN_RESPONSE_TIME_MS), work()]);
  return result;
}

/** Resolves in the same way and time whether or not `email` has an account, and so without waiting for the mail. */
export async function requestPasswordReset(
  context: ServerContext,
  email: string,
  language: Language = 'en',
): Promise<void> {
  const {database, clock, logger, publicUrl} = context;
  const mailer = requireMailer(context.mailer);
  await runInUniformTime(async () => {
    const admin = await findAdminByEmail(database, email);
    if (!admin) {
      return;
    }
    const code = generateAccountCode();
    await storeAccountCode(
      database,
      {...admin, purpose: 'reset'},
      code,
      clock.getNow(),
    );
    deliverMail(
      mailer,
      buildResetMail({email, language, publicUrl}, code),
    ).catch(error =>
      logger.warn(describeError(error), 'password reset mail failed'),
    );
  });
}

async function issuePassword(
  database: Database,
  accountCode: AccountCode,
): Promise<{password: string} | undefined> {
  if (accountCode.purpose === 'invitation') {
    return createAdminWithPassword({database}, accountCode);
  }
  const admin = await findAdminByEmail(database, accountCode.email);
  return admin && replacePassword(database, admin.id);
}

/** Exchanges an invitation or reset code for a generated password. */
export async function redeemAccountCode(
  context: ServerContext,
  {email, code}: AccountCodeRedemption,
): Promise<{password: string}> {
  const result = await runInUniformTime(() =>
    runTransaction(context.database, async database => {
      const accountCode = await attemptAccountCode(
        database,
        email,
        code,
        context.clock.getNow(),
      );
      return accountCode && issuePassword(database, accountCode);
    }),
  );
  // Thrown after the commit, so that the failed attempt stays counted.
  if (!result) {
    throw new ApiError(
      'ACCOUNT_CODE_INVALID',
      'email and code match no usable code',
      {field: 'code'},
    );
  }
  return result;
}
