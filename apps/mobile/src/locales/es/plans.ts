import type { plans as english } from '../en/plans';
import type { Translation } from '../types';

export const plans: Translation<typeof english> = {};
