import type { picks as english } from '../en/picks';
import type { Translation } from '../types';

export const picks: Translation<typeof english> = {};
