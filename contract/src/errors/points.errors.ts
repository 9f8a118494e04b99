export const pointsErrors = { INSUFFICIENT_POINTS: [409, "Not enough points: {{missing}} more needed."] } as const;

export const pointsProblems = {} as const;
