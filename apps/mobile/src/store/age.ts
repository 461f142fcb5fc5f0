import { daySchema } from '@overline/core/api/common';
import { z } from 'zod';
import { persistedStore } from './persisted-store';

const ageSchema = z.object({
  ageConfirmed: z.boolean(),
  /** The first day on which the person can be 18. */
  blockedUntil: daySchema.nullable(),
});

export const useAge = persistedStore('age', ageSchema, { ageConfirmed: false, blockedUntil: null });
