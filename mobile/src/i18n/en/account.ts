export const account = {
  pages: { guidelines: "Community guidelines", privacy: "Privacy notice", contact: "Contact us" },
  editor: {
    title: "Guidelines, privacy and contact",
    intro:
      "Anyone can read these pages before signing in. Once you write a page in one language, readers of the others see that text until you write theirs too.",
    hint: "Start a line with # and a space to make it a heading.",
    discard: "Delete our own text",
    discardQuestion: "Delete the community's own text in this language?",
  },
  identifiers: {
    title: "Phone and e-mail",
    none: "Not added",
    change: "Add or change",
    effect:
      "We send a code to the new one. Your points, card and store stay with you. A number or e-mail that you replace no longer signs you in.",
  },
  move: {
    title: "Move to a new number",
    effect:
      "First make sure that it is really this member who asks. They are signed out everywhere, and only what you enter here will sign them in. Their points, card and store stay.",
    phone: "New phone number",
    email: "New e-mail address",
    confirm: "Move the account",
    done: "The account is moved to {{to}}.",
    notice: "An admin moved your account to a new number or e-mail.",
  },

  download: {
    title: "Download my data",
    contents:
      "One file holds all that the community's server keeps about you: your profile, points, codes, posts, store, payments, listing and matrimonial profile, with links to your photos.",
    caution:
      "The file holds private details, so keep it safe. Its links to matrimonial photos and proofs work for 10 minutes.",
  },
  deletion: {
    title: "Delete account",
    goes: {
      title: "What goes",
      now: "You are signed out everywhere. Your card and Punya Points end, and your store, listing and matrimonial profile disappear at once.",
      later: "Your name, phone, e-mail, products, documents and photos are erased within 30 days.",
    },
    stays: {
      title: "What stays",
      posts: "Your posts and comments, without their photos, as “Deleted member”, unless you remove them below.",
      payments: "Payments and their receipts, for the community's accounts.",
      fingerprint:
        "A scrambled fingerprint of your phone and e-mail. You can join again, but without a second welcome award of points.",
    },
    paidUntil: "Your store is paid for until {{date}}. That time is lost, and it is not refunded.",
    unusedCodes_one: "You have {{count}} unused benefit code. It will be cancelled.",
    unusedCodes_other: "You have {{count}} unused benefit codes. They will be cancelled.",
    removePosts: "Remove my posts and comments too",
    start: "Delete my account",
    question: "Delete your account for good?",
    effect: "Nobody can undo this, not even an admin.",
    confirm: "Delete for good",
    done: "Your account is deleted.",
  },
  audit: {
    account_moved: "Moved an account to a new number or e-mail",
    page_replaced: "Rewrote the guidelines, privacy or contact page",
    page_restored: "Deleted the community's own text of a page",
  },
};
