import type { defense as english } from '../en/defense';
import type { Translation } from '../types';

export const defense: Translation<typeof english> = {};
