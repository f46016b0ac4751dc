import * as z from 'zod';
import {LANGUAGES} from './languages';
import {
  createTextSchema,
  emailSchema,
  emptyResponseSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from './primitives';
import type {RouteTable} from './route';

/** The language of the mail. It defaults to English. */
const mailLanguageShape = {language: z.enum(LANGUAGES).optional()};

export const adminDetailsSchema = z.object({
  displayName: nameSchema,
  email: emailSchema,
});
export const passwordResetRequestSchema = z.object({email: emailSchema});
export const accountCodeRedemptionSchema = z.object({
  email: emailSchema,
  code: createTextSchema(1, 100),
});

const colleagueSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  email: z.string(),
});
const colleagueListSchema = z.object({
  /** The club's other administrators. */
  colleagues: z.array(colleagueSchema),
  invitations: z.array(colleagueSchema.extend({expiresAt: timestampSchema})),
});
const generatedPasswordSchema = z.object({password: z.string()});

export type AdminDetails = z.output<typeof adminDetailsSchema>;
export type PasswordResetRequest = z.output<typeof passwordResetRequestSchema>;
export type AccountCodeRedemption = z.output<
  typeof accountCodeRedemptionSchema
>;
export type Colleague = z.output<typeof colleagueSchema>;
export type ColleagueList = z.output<typeof colleagueListSchema>;

export const accountErrors = {
  ACCOUNT_CODE_INVALID: 400,
  ACCOUNT_EXISTS: 409,
  MAIL_NOT_CONFIGURED: 409,
  MAIL_NOT_SENT: 424,
} as const;

export const accountRoutes = {
  listColleagues: {
    method: 'GET',
    path: '/account/colleagues',
    summary: "List the club's other administrators and its pending invitations",
    roles: ['admin'],
    response: colleagueListSchema,
  },
  inviteColleague: {
    method: 'POST',
    path: '/account/invitations',
    summary: 'Mail an invitation code to a new administrator',
    roles: ['admin'],
    body: adminDetailsSchema.extend(mailLanguageShape),
    response: emptyResponseSchema,
    timeoutMs: 60_000,
  },
  cancelInvitation: {
    method: 'DELETE',
    path: '/account/invitations/:invitationId',
    summary: 'Cancel a pending invitation',
    roles: ['admin'],
    params: z.object({invitationId: idSchema}),
    response: emptyResponseSchema,
  },
  requestPasswordReset: {
    method: 'POST',
    path: '/auth/password-reset',
    summary: 'Mail a password reset code if the address has an account',
    roles: 'public',
    body: passwordResetRequestSchema.extend(mailLanguageShape),
    response: emptyResponseSchema,
  },
  redeemAccountCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Exchange an invitation or reset code for a generated password',
    roles: 'public',
    body: accountCodeRedemptionSchema,
    response: generatedPasswordSchema,
    timeoutMs: 60_000,
  },
  regeneratePassword: {
    method: 'POST',
    path: '/account/password',
    summary: "Generate a new password and end the account's other sessions",
    roles: ['admin'],
    response: generatedPasswordSchema,
    timeoutMs: 60_000,
  },
} as const satisfies RouteTable;
