import {date, pgTable, text, uuid} from 'drizzle-orm/pg-core';

export const clubs = pgTable('clubs', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  licenceValidUntil: date().notNull(),
  /** Decides when the licence's last day ends for administrators. Passes use their competition's time zone. */
  timeZone: text().notNull(),
  status: text({enum: ['active', 'suspended']})
    .notNull()
    .default('active'),
});
