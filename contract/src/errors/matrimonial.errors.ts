export const matrimonialErrors = {
  INTEREST_EXISTS: [409, "There is already an interest between you and this profile."],
  INTEREST_LIMIT_REACHED: [409, "You can send {{limit}} interests a day. Please try again tomorrow."],
  INTEREST_ANSWERED: [409, "You have already answered this interest."],
} as const;

export const matrimonialProblems = {} as const;
