export const operationsErrors = {} as const;

export const operationsProblems = {} as const;
