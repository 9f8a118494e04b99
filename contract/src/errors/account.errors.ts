export const accountErrors = {
  IDENTIFIER_TAKEN: [
    409,
    "Another member's account uses this phone number or e-mail. It must be deleted or moved to another one first.",
  ],
} as const;

export const accountProblems = {} as const;
