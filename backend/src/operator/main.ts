import {pino} from 'pino';
import {getBuildPaths} from '../buildPaths';
import {systemClock} from '../clock';
import {loadConfig} from '../config';
import {openDatabase} from '../database/database';
import {migrateDatabase} from '../database/migrate';
import {createSmtpMailer} from '../mail/smtpMailer';
import {runEntry} from '../runEntry';
import {createOperatorCommand, type OperatorContext} from './commands';

async function runAction(
  action: (context: OperatorContext) => Promise<string>,
): Promise<void> {
  const {databaseUrl, publicUrl, smtp} = loadConfig();
  await migrateDatabase(
    databaseUrl,
    getBuildPaths(import.meta.dirname).migrationsDirectory,
  );
  const database = openDatabase(databaseUrl, pino({level: 'silent'}));
  try {
    console.log(
      await action({
        database,
        publicUrl,
        clock: systemClock,
        mailer: smtp && createSmtpMailer(smtp.url, smtp.from),
      }),
    );
  } finally {
    await database.$client.end();
  }
}

await runEntry(() => createOperatorCommand(runAction).parseAsync());
