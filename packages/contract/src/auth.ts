import * as z from 'zod';
import {
  createTextSchema,
  dateSchema,
  emailSchema,
  emptyResponseSchema,
  fieldSchema,
  idSchema,
  localTimeSchema,
} from './primitives';
import {ALL_ROLES, PASS_ROLES, type RouteTable} from './route';

const passwordSchema = createTextSchema(1, 100);

export const adminCredentialsSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
});
export const passCredentialsSchema = z.object({
  code: createTextSchema(1, 20),
  password: passwordSchema,
});

const adminIdentitySchema = z.object({
  role: z.literal('admin'),
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  clubName: z.string(),
  licenceValidUntil: dateSchema,
});

const passIdentitySchema = z.object({
  role: z.enum(PASS_ROLES),
  id: idSchema,
  label: z.string(),
  competitionId: idSchema,
  apparatusId: idSchema.nullable(),
  fields: z.array(fieldSchema),
  /** Null means every category. */
  categoryIds: z.array(idSchema).nullable(),
});

export const identitySchema = z.discriminatedUnion('role', [
  adminIdentitySchema,
  passIdentitySchema,
]);

const signInResponseSchema = z.object({
  token: z.string(),
  identity: identitySchema,
  /** Only for a pass. */
  localTime: localTimeSchema.optional(),
});

export type AdminCredentials = z.output<typeof adminCredentialsSchema>;
export type PassCredentials = z.output<typeof passCredentialsSchema>;
export type AdminIdentity = z.output<typeof adminIdentitySchema>;
export type PassIdentity = z.output<typeof passIdentitySchema>;
export type Identity = z.output<typeof identitySchema>;
export type SignInResponse = z.output<typeof signInResponseSchema>;

/** Returns whether `pass` judges `categoryId` on `apparatusId`. */
export function isInPassScope(
  pass: Pick<PassIdentity, 'apparatusId' | 'categoryIds'>,
  apparatusId: string,
  categoryId: string,
): boolean {
  return (
    pass.apparatusId === apparatusId &&
    (pass.categoryIds?.includes(categoryId) ?? true)
  );
}

export const authErrors = {
  INVALID_CREDENTIALS: 401,
  SESSION_ENDED: 401,
  LICENCE_EXPIRED: 401,
  CLUB_SUSPENDED: 401,
  PASS_REVOKED: 401,
  PASS_NOT_VALID_TODAY: 401,
  COMPETITION_NOT_LIVE: 401,
  COMPETITION_CLOSED: 401,
  PASS_IN_USE: 409,
} as const;

export const authRoutes = {
  signInAdmin: {
    method: 'POST',
    path: '/auth/admin',
    summary: 'Sign an administrator in',
    roles: 'public',
    body: adminCredentialsSchema,
    response: signInResponseSchema,
    timeoutMs: 60_000,
  },
  signInPass: {
    method: 'POST',
    path: '/auth/pass',
    summary: 'Sign a judge, panel head or viewer in',
    roles: 'public',
    body: passCredentialsSchema.extend({
      /** Without it, the request counts as a new device. */
      deviceId: idSchema.optional(),
      /** Ends the sign-in on another device instead of failing with PASS_IN_USE. */
      shouldReplaceDevice: z.boolean().optional(),
    }),
    response: signInResponseSchema,
    timeoutMs: 60_000,
  },
  getIdentity: {
    method: 'GET',
    path: '/auth/session',
    summary: 'Get the current role and rights',
    roles: ALL_ROLES,
    response: identitySchema,
  },
  signOut: {
    method: 'DELETE',
    path: '/auth/session',
    summary: 'End the current session',
    roles: ALL_ROLES,
    response: emptyResponseSchema,
  },
} as const satisfies RouteTable;
