export const picks = {} as const;
