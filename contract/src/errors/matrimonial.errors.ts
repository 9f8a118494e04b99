export const matrimonialErrors = {} as const;

export const matrimonialProblems = {} as const;
