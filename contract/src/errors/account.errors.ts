export const accountErrors = {} as const;

export const accountProblems = {} as const;
