export const defense = {} as const;
