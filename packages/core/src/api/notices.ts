import { z } from 'zod';
import type { Call } from './call.ts';
import { doneSchema, gradeSchema, momentSchema, outcomeSchema, sportSchema } from './common.ts';

/** One change of a saved pick's state. */
export const noticeSchema = outcomeSchema.extend({
  ...gradeSchema.shape,
  id: z.guid(),
  savedPickId: z.guid(),
  sport: sportSchema,
  name: z.string(),
  createdAt: momentSchema,
});
export type Notice = z.infer<typeof noticeSchema>;

export const NOTICES_AT_ONCE = 200;

export const getNotices = {
  method: 'GET',
  path: '/notices',
  summary: 'Result notices that the account has not seen, oldest first',
  access: 'account',
  response: z.object({ updatedAt: momentSchema, notices: z.array(noticeSchema) }),
} as const satisfies Call;

export const markNoticesSeen = {
  method: 'POST',
  path: '/notices/seen',
  summary: 'Marks notices as seen',
  access: 'account',
  body: z.object({ ids: z.array(z.guid()).max(NOTICES_AT_ONCE) }),
  response: doneSchema,
} as const satisfies Call;

export const registerPushToken = {
  method: 'PUT',
  path: '/push-token',
  summary: 'Names the phone that this session’s notices are pushed to',
  access: 'account',
  body: z.object({ token: z.string().regex(/^[\x20-\x7e]{1,1000}$/) }),
  response: doneSchema,
} as const satisfies Call;
