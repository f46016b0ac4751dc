import {
  formatDecimal,
  parseDecimal,
  type Thousandths,
} from '@chalkmark/scoring';
import {customType} from 'drizzle-orm/pg-core';

/** An exact decimal in the database and integer thousandths in code. */
export const thousandths = customType<{
  data: Thousandths;
  driverData: string | null;
  config: {scale: 2 | 3};
}>({
  dataType: config => `numeric(7, ${config?.scale ?? 3})`,
  toDriver: (value: Thousandths | null) =>
    value === null ? null : formatDecimal(value),
  fromDriver: text => parseDecimal(text ?? '') ?? Number.NaN,
});

export const WITH_TIME_ZONE = {withTimezone: true} as const;
export const ON_DELETE_CASCADE = {onDelete: 'cascade'} as const;
export const ON_DELETE_SET_NULL = {onDelete: 'set null'} as const;
