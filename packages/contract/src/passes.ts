import {uniq} from 'es-toolkit';
import * as z from 'zod';
import {MAX_COMPETITION_DAY_COUNT} from './competitions';
import {
  competitionParamsSchema,
  dateSchema,
  fieldSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from './primitives';
import {fieldListSchema} from './program';
import {PASS_ROLES, type RouteTable} from './route';

/** Per competition, revoked passes included. */
export const MAX_PASS_COUNT = 1000;
export const MAX_PASS_BATCH_SIZE = 200;
const MAX_VALID_DAY_COUNT = 2 * MAX_COMPETITION_DAY_COUNT;
const MAX_PASS_CATEGORY_COUNT = 500;
const HASHING_TIMEOUT_MS = 60_000;

const passUpdateSchema = z.object({
  label: nameSchema,
  /** Empty for a viewer. */
  fields: fieldListSchema,
  /** Null means every category. Always null for a viewer. */
  categoryIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_PASS_CATEGORY_COUNT)
    .overwrite(ids => uniq(ids))
    .nullable(),
  /** Local dates in the competition's time zone. */
  validDays: z
    .array(dateSchema)
    .min(1)
    .max(MAX_VALID_DAY_COUNT)
    .overwrite(days => uniq(days).sort()),
});

export const passDetailsSchema = passUpdateSchema
  .extend({
    role: z.enum(PASS_ROLES),
    /** Null for a viewer. */
    apparatusId: idSchema.nullable(),
  })
  .superRefine(({role, apparatusId, fields, categoryIds}, context) => {
    const isViewer = role === 'viewer';
    const validityByKey = {
      apparatusId: isViewer === (apparatusId === null),
      fields: isViewer === (fields.length === 0),
      categoryIds: !isViewer || categoryIds === null,
    };
    for (const [key, isValid] of Object.entries(validityByKey)) {
      if (!isValid) {
        context.addIssue({
          code: 'custom',
          path: [key],
          message: isViewer ? 'must be empty for a viewer' : 'chooseOne',
        });
      }
    }
  });

const newPassSchema = passDetailsSchema.safeExtend({
  /** Chosen by the client. A retry with the same id gives that pass a new password, because the first one was never received. */
  id: idSchema.optional(),
});

const passSchema = z.object({
  id: idSchema,
  /** Empty once it is erased. */
  label: z.string(),
  role: z.enum(PASS_ROLES),
  apparatusId: idSchema.nullable(),
  fields: z.array(fieldSchema),
  categoryIds: z.array(idSchema).nullable(),
  validDays: z.array(dateSchema),
  revoked: z.boolean(),
  /** `validDays` compared with the current date in the competition's time zone. */
  validity: z.enum(['today', 'upcoming', 'expired']),
  isOnline: z.boolean(),
  /** Null if the pass has never connected. */
  lastContactAt: timestampSchema.nullable(),
  /** When a sign-in on another device last ended the pass's session. */
  deviceReplacedAt: timestampSchema.nullable(),
});

/** The only response that holds the password. The server keeps just its hash. */
const issuedPassSchema = passSchema.extend({password: z.string()});

export type PassUpdate = z.output<typeof passUpdateSchema>;
export type PassDetails = z.output<typeof passDetailsSchema>;
export type NewPass = z.output<typeof newPassSchema>;
export type Pass = z.output<typeof passSchema>;
export type IssuedPass = z.output<typeof issuedPassSchema>;

export const passErrors = {PASS_ALREADY_REVOKED: 409} as const;

const PASSES_PATH = '/competitions/:competitionId/passes';
const passParamsSchema = competitionParamsSchema.extend({passId: idSchema});

export const passRoutes = {
  listPasses: {
    method: 'GET',
    path: PASSES_PATH,
    summary: 'List the passes in panel order, with their connection state',
    roles: ['admin'],
    params: competitionParamsSchema,
    response: z.array(passSchema),
  },
  createPasses: {
    method: 'POST',
    path: PASSES_PATH,
    summary: 'Issue passes and return their passwords, in request order',
    roles: ['admin'],
    params: competitionParamsSchema,
    body: z.object({
      passes: z.array(newPassSchema).min(1).max(MAX_PASS_BATCH_SIZE),
    }),
    response: z.array(issuedPassSchema),
    maxBodyBytes: 1024 * 1024,
    timeoutMs: HASHING_TIMEOUT_MS,
  },
  resetPassPasswords: {
    method: 'POST',
    path: `${PASSES_PATH}/passwords`,
    summary: 'Give passes new passwords and end their sessions',
    roles: ['admin'],
    params: competitionParamsSchema,
    body: z.object({
      passIds: z.array(idSchema).min(1).max(MAX_PASS_BATCH_SIZE),
    }),
    response: z.array(issuedPassSchema),
    timeoutMs: HASHING_TIMEOUT_MS,
  },
  updatePass: {
    method: 'PUT',
    path: `${PASSES_PATH}/:passId`,
    summary: "Edit a pass's label, fields, categories and valid days",
    roles: ['admin'],
    params: passParamsSchema,
    body: passUpdateSchema,
    response: passSchema,
  },
  revokePass: {
    method: 'POST',
    path: `${PASSES_PATH}/:passId/revoke`,
    summary: 'Revoke a pass and sign its devices out',
    roles: ['admin'],
    params: passParamsSchema,
    response: passSchema,
  },
} as const satisfies RouteTable;
