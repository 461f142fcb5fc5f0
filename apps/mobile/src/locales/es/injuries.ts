import type { injuries as english } from '../en/injuries';
import type { Translation } from '../types';

export const injuries: Translation<typeof english> = {};
