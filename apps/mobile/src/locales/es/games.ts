import type { games as english } from '../en/games';
import type { Translation } from '../types';

export const games: Translation<typeof english> = {};
