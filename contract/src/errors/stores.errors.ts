export const storesErrors = {
  STORE_EXISTS: [409, "You already have a store."],
  STORE_SUSPENDED: [
    409,
    "This store is suspended, so it cannot start a payment. Please contact the community's office.",
  ],
  STORE_OWNER_DELETED: [409, "This store's owner has deleted their account, so it cannot be paid for."],
  PLAN_RETIRED: [409, "This plan is no longer offered. Choose another."],
  PAYMENTS_NOT_SET_UP: [409, "The community has not set up its UPI account yet. Please contact its office."],
  PAYMENT_IN_REVIEW: [409, "Another payment is waiting for confirmation. It must be confirmed or rejected first."],
  PAYMENT_CLOSED: [409, "This payment is already closed."],
  PAYMENT_NOT_SUCCEEDED: [409, "Only a confirmed payment can be reversed."],
  REFERENCE_USED: [409, "This reference belongs to another payment. Check the number."],
  AMOUNT_MISMATCH: [409, "The amount is not that of this payment."],
} as const;

export const storesProblems = {
  notAWebsite: "Enter a web address, such as example.org.",
  notAUpiReference: "Enter the 12 digits of the UPI reference.",
  amountNeedsNote: "The amount differs from the plan's price. Say why.",
  paidInFuture: "The date of payment cannot be in the future.",
} as const;
