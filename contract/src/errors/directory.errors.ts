export const directoryErrors = {} as const;

export const directoryProblems = {} as const;
