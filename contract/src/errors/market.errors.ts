export const marketErrors = {} as const;

export const marketProblems = {} as const;
