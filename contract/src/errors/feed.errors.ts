export const feedErrors = {
  CANNOT_SUSPEND_SELF: [409, "You can't suspend your own account."],
} as const;

export const feedProblems = {
  memberOrProfile: "Give either a member or a matrimonial profile.",
  cannotBlockSelf: "You can't block yourself.",
} as const;
