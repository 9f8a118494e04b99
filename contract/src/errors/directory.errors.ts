export const directoryErrors = {} as const;

export const directoryProblems = {
  vihaarEndsBeforeStart: "The end date cannot be before the start date.",
  halfAPosition: "Give both latitude and longitude, or neither.",
  proofMissing: "Add a photo or a PDF of your certificate.",
} as const;
