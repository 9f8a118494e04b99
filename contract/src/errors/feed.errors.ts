export const feedErrors = {} as const;

export const feedProblems = {} as const;
