export const storesErrors = {} as const;

export const storesProblems = {} as const;
