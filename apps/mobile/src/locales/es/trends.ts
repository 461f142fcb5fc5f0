import type { trends as english } from '../en/trends';
import type { Translation } from '../types';

export const trends: Translation<typeof english> = {};
