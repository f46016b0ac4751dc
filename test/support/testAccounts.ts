import {sql} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import {createAdminWithPassword} from '../../backend/src/accounts/admins';
import {signInAdminClient} from '../../dev/apiClient';

export function createEmail() {
  return `${randomUUID()}@example.org`;
}

export function findLastMail(server, email) {
  return server.mailer.messages.findLast(message => message.to === email);
}

export function findMailedCode(server, email) {
  return findLastMail(server, email)?.text.match(/^\w{5}-\w{5}-\w{5}$/m)?.[0];
}

/** Adds a signed-in administrator to the club `clubId`. */
export async function createColleague(
  server,
  clubId,
  displayName = 'Sam Ortega',
) {
  const email = createEmail();
  const {password} = await createAdminWithPassword(server.context, {
    clubId,
    email,
    displayName,
  });
  const api = await signInAdminClient(server.url, {email, password});
  return {id: (await api.getIdentity()).id, email, password, api};
}

/** Searches every column of every table, and returns a "table: text" entry for each hit. */
export async function searchDatabase(database, texts) {
  const {rows: tables} = await database.execute(
    sql`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  const hits = [];
  for (const {tablename} of tables) {
    const {rows} = await database.execute(
      sql`SELECT * FROM ${sql.identifier(tablename)}`,
    );
    const content = JSON.stringify(rows);
    hits.push(
      ...texts
        .filter(text => content.includes(text))
        .map(text => `${tablename}: ${text}`),
    );
  }
  return hits;
}
