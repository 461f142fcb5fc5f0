import type { record as english } from '../en/record';
import type { Translation } from '../types';

export const record: Translation<typeof english> = {};
