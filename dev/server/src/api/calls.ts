import { emailSchema, LANGUAGES, verifyCode } from '@overline/core/api/accounts';
import type { Call } from '@overline/core/api/call';
import { doneSchema, momentSchema, sportSchema } from '@overline/core/api/common';
import { noticeSchema } from '@overline/core/api/notices';
import { z } from 'zod';

// The dev app imports this folder, so nothing in it may import server code.

export const LOGIN_KINDS = ['free', 'basketball', 'premium'] as const;
export type LoginKind = (typeof LOGIN_KINDS)[number];

const stateSchema = z.object({
  now: momentSchema,
  frozen: z.boolean().describe('Whether the clock stands still'),
  sample: z.boolean().describe('Whether the data is the sample league'),
  logins: z.array(z.object({ kind: z.enum(LOGIN_KINDS), email: z.string() })),
});

export const getDevState = {
  method: 'GET',
  path: '/dev/state',
  summary: 'The clock, the kind of data and the test logins',
  access: 'public',
  response: stateSchema,
} as const satisfies Call;

export const devSignIn = {
  method: 'POST',
  path: '/dev/sign-in',
  summary: 'Signs any address in without a code',
  access: 'public',
  body: verifyCode.body.omit({ code: true }),
  response: verifyCode.response,
} as const satisfies Call;

export const getLastCode = {
  method: 'GET',
  path: '/dev/code',
  summary: 'The last code mailed to an address',
  access: 'public',
  query: z.object({ email: emailSchema }),
  response: z.object({ code: z.string().nullable() }),
} as const satisfies Call;

export const getPushes = {
  method: 'GET',
  path: '/dev/pushes',
  summary: 'What was pushed to a device token, oldest first',
  access: 'public',
  query: z.object({ token: z.string().min(1) }),
  response: z.object({
    pushes: z.array(z.object({ notice: noticeSchema, language: z.enum(LANGUAGES) })),
  }),
} as const satisfies Call;

export const advanceClock = {
  method: 'POST',
  path: '/dev/advance',
  summary: 'Moves the clock past a game, or past the next day of games of one sport or of both',
  access: 'public',
  body: z.object({ gameId: z.string().optional(), sport: sportSchema.optional() }),
  response: stateSchema,
} as const satisfies Call;

export const loadSheets = {
  method: 'POST',
  path: '/dev/load',
  summary: 'Loads CSV sheets given as text, then runs the pick job and settlement',
  access: 'public',
  body: z.object({ sheets: z.array(z.string()).min(1) }),
  response: doneSchema,
} as const satisfies Call;
