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
    done: "The account is moved.",
    notice: "An admin moved your account to a new number or e-mail.",
  },
  audit: {
    account_moved: "Moved an account to a new number or e-mail",
    page_replaced: "Rewrote the guidelines, privacy or contact page",
    page_restored: "Deleted the community's own text of a page",
  },
};
