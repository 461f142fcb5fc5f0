import type { props as english } from '../en/props';
import type { Translation } from '../types';

export const props: Translation<typeof english> = {};
