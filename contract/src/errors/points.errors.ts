export const pointsErrors = {
  INSUFFICIENT_POINTS: [409, "Not enough points: {{missing}} more needed."],
  CARD_EXPIRED: [409, "Your membership card has expired. Ask for a renewal first."],
  CARD_NOT_EXPIRED: [409, "Your membership card is still valid."],
  OUT_OF_STOCK: [409, "None of these is left."],
  MEMBER_LIMIT_REACHED: [409, "You have had this benefit as often as one member may."],
  BENEFIT_UNAVAILABLE: [409, "This benefit is not on offer now."],
  CODE_NOT_USABLE: [409, "This code was already used or cancelled, or it has expired."],
  LAST_ADMIN: [409, "The community needs at least one admin. Make someone else an admin first."],
} as const;

export const pointsProblems = {
  zeroPoints: "Enter a number other than 0.",
  benefitEndsFirst: "The last day cannot be before the first day.",
  wouldShortenCards: "Choose a date that is not before the one above.",
} as const;
