import { z } from 'zod';
import { ENTITLEMENT_STATUSES, PLAN_IDS } from '../accounts/plans.ts';
import type { Call } from './call.ts';
import { doneSchema, momentSchema, sportSchema } from './common.ts';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const CODE_LENGTH = 6;
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const preferencesSchema = z.object({
  locale: z.enum(['system', ...LANGUAGES]),
  theme: z.enum(['system', 'light', 'dark']),
  notifyResults: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

const entitlementSchema = z.object({
  plan: z.enum(PLAN_IDS),
  sports: z.array(sportSchema),
  status: z.enum(ENTITLEMENT_STATUSES),
  expiresAt: momentSchema.describe('The end of the trial or of the period paid for'),
  endsAt: momentSchema.describe('When it stops unlocking, any grace included'),
  renews: z.boolean(),
  granted: z.boolean().describe('Given by the operator, not bought in a store'),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const accountSchema = preferencesSchema.extend({
  id: z.uuid(),
  email: z.string(),
  ageConfirmed: z.boolean(),
  trialUsed: z.boolean(),
  entitlements: z.array(entitlementSchema),
});
export type Account = z.infer<typeof accountSchema>;

const changesSchema = preferencesSchema
  .extend({
    ageConfirmed: z.boolean(),
    language: z.enum(LANGUAGES).describe('What the phone shows; mail and notices use it'),
  })
  .partial();

export const requestCode = {
  method: 'POST',
  path: '/auth/request',
  summary: 'Mails a six-digit code',
  access: 'public',
  body: z.object({ email: emailSchema, language: z.enum(LANGUAGES).optional() }),
  response: z.object({ resendAfterSeconds: z.int() }),
} as const satisfies Call;

export const verifyCode = {
  method: 'POST',
  path: '/auth/verify',
  summary: 'Exchanges a code for a session token',
  access: 'public',
  body: z.object({
    email: emailSchema,
    code: z.string().trim().max(32),
    preferences: changesSchema.optional().describe('What a new account starts with'),
  }),
  response: z.object({ token: z.string(), account: accountSchema }),
} as const satisfies Call;

export const signOut = {
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'Ends this session',
  access: 'account',
  response: doneSchema,
} as const satisfies Call;

export const getAccount = {
  method: 'GET',
  path: '/me',
  summary: 'The account, its settings and its plans',
  access: 'account',
  response: accountSchema,
} as const satisfies Call;

export const updateAccount = {
  method: 'PATCH',
  path: '/me',
  summary: 'Changes the account’s settings',
  access: 'account',
  body: changesSchema,
  response: accountSchema,
} as const satisfies Call;

export const deleteAccount = {
  method: 'DELETE',
  path: '/me',
  summary: 'Erases the account and ends all its sessions',
  access: 'account',
  response: doneSchema,
} as const satisfies Call;

export const verifyReceipt = {
  method: 'POST',
  path: '/entitlements/verify',
  summary: 'Checks a store receipt and gives the account its plan',
  access: 'account',
  body: z.object({ receipt: z.string().min(1).max(20_000) }),
  response: accountSchema,
} as const satisfies Call;
