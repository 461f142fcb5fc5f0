import type { saved as english } from '../en/saved';
import type { Translation } from '../types';

export const saved: Translation<typeof english> = {};
