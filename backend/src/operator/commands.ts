import {
  createTextSchema,
  dateSchema,
  emailSchema,
  idSchema,
  LANGUAGES,
  MAX_TITLE_LENGTH,
  nameSchema,
} from '@chalkmark/contract';
import type {Language} from '@chalkmark/terms';
import {Argument, Command, InvalidArgumentError, Option} from 'commander';
import type * as z from 'zod';
import {
  createAccountExistsError,
  createAdminWithPassword,
  findAdminByEmail,
} from '../accounts/admins';
import {inviteAdmin} from '../accounts/invitations';
import {
  listClubs,
  registerClub,
  requireClub,
  updateClubAccess,
  type Club,
} from '../clubs/clubs';
import type {ServerContext} from '../context';

export type OperatorContext = Pick<
  ServerContext,
  'database' | 'mailer' | 'clock' | 'publicUrl'
>;

/** Connects, runs `action` and prints the text that it returns. */
type ActionRunner = (
  action: (context: OperatorContext) => Promise<string>,
) => Promise<void>;

interface AddAdminOptions {
  email: string;
  name: string;
  invite?: boolean;
  language: Language;
}

function createParser(schema: z.ZodType<string>): (text: string) => string {
  return text => {
    const {data, error} = schema.safeParse(text);
    if (error) {
      throw new InvalidArgumentError(error.issues[0]?.message ?? '');
    }
    return data;
  };
}

function formatClub(club: Club): string {
  return `${club.id}  ${club.status}  licence until ${club.licenceValidUntil} (${club.timeZone})  ${club.name}`;
}

async function addAdmin(
  context: OperatorContext,
  clubId: string,
  {email, name, invite, language}: AddAdminOptions,
): Promise<string> {
  const newAdmin = {
    clubId: (await requireClub(context.database, clubId)).id,
    email,
    displayName: name,
  };
  if (await findAdminByEmail(context.database, email)) {
    throw createAccountExistsError();
  }
  if (invite) {
    await inviteAdmin(context, {...newAdmin, language});
    return `An invitation was sent to ${email}.`;
  }
  const {password} = await createAdminWithPassword(context, newAdmin);
  return `${email} can sign in with this password, which is shown only now:\n${password}`;
}

export function createOperatorCommand(runAction: ActionRunner): Command {
  const clubIdArgument = new Argument(
    '<club-id>',
    'the id that list-clubs prints',
  ).argParser(createParser(idSchema));
  const untilOption = new Option(
    '--until <YYYY-MM-DD>',
    "the licence's last day",
  )
    .argParser(createParser(dateSchema))
    .makeOptionMandatory();
  const changeAccess = (
    clubId: string,
    changes: Parameters<typeof updateClubAccess>[2],
  ): Promise<void> =>
    runAction(async ({database}) =>
      formatClub(await updateClubAccess(database, clubId, changes)),
    );

  const command = new Command('operator').description(
    "Manages Chalkmark's clubs and licences. It reads the same settings as the server.",
  );
  command
    .command('register-club')
    .description('register a club and print its id')
    .requiredOption(
      '--name <name>',
      "the club's name",
      createParser(createTextSchema(1, MAX_TITLE_LENGTH)),
    )
    .addOption(untilOption)
    .option(
      '--time-zone <zone>',
      "the IANA time zone in which the licence's last day ends",
      Intl.DateTimeFormat().resolvedOptions().timeZone,
    )
    .action(
      ({
        name,
        until,
        timeZone,
      }: {
        name: string;
        until: string;
        timeZone: string;
      }) =>
        runAction(async ({database}) =>
          formatClub(
            await registerClub(database, {
              name,
              licenceValidUntil: until,
              timeZone,
            }),
          ),
        ),
    );
  command
    .command('list-clubs')
    .description('list the clubs with their licences')
    .action(() =>
      runAction(async ({database}) => {
        const lines = (await listClubs(database)).map(
          club => `${formatClub(club)}  administrators: ${club.adminCount}`,
        );
        return lines.join('\n') || 'No club is registered.';
      }),
    );
  command
    .command('renew-licence')
    .description("set the last day of a club's licence")
    .addArgument(clubIdArgument)
    .addOption(untilOption)
    .action((clubId: string, {until}: {until: string}) =>
      changeAccess(clubId, {licenceValidUntil: until}),
    );
  command
    .command('suspend-club')
    .description("block a club's administrators and passes at once")
    .addArgument(clubIdArgument)
    .action((clubId: string) => changeAccess(clubId, {status: 'suspended'}));
  command
    .command('restore-club')
    .description('end a suspension')
    .addArgument(clubIdArgument)
    .action((clubId: string) => changeAccess(clubId, {status: 'active'}));
  command
    .command('add-admin')
    .description(
      'add an administrator and print a generated password, or invite one by e-mail',
    )
    .addArgument(clubIdArgument)
    .requiredOption(
      '--email <address>',
      "the administrator's e-mail address",
      createParser(emailSchema),
    )
    .requiredOption(
      '--name <name>',
      "the administrator's name",
      createParser(nameSchema),
    )
    .option('--invite', 'mail a code instead of printing a password')
    .addOption(
      new Option('--language <code>', 'the language of the invitation')
        .choices(LANGUAGES)
        .default('en'),
    )
    .action((clubId: string, options: AddAdminOptions) =>
      runAction(context => addAdmin(context, clubId, options)),
    );
  return command;
}
