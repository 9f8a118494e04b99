export const productsErrors = {} as const;

export const productsProblems = {} as const;
