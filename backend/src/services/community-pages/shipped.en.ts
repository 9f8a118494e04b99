export const en = {
  guidelines: `# Speak kindly
Write as you would speak in the Sthanak. No abuse, threats, hatred, obscenity or spam, and no disrespect for any sect, Sadhu or Sadhvi.

# Respect privacy
Post another person's photo or phone number only with their consent. Keep vihaar updates within the community.

# Stores
Sell only what is lawful and fit for a Jain market: no meat, eggs, liquor, leather or the like. Show true prices and photos. Buyers deal with the seller directly.

# Matrimonial
A profile is for an adult who has agreed to it, and must be true. Never ask for dowry or money, and never send money to someone you met here. Approval by an admin is no background check.

# When something is wrong
Report it, or block the member. Admins read reports, and may remove content or suspend an account.`,

  privacy: `# What we hold
Your phone number or e-mail, name, city, date of birth, photo, card and Punya Points, and what you add: posts, a store and its payments, a professional listing or a matrimonial profile. We use it only to run this app. We do not sell it, and we show no advertisements.

# What other members see
Your name and photo beside your posts and comments, and the details that you publish in a store or a listing. They never see your date of birth, or the phone number or e-mail that you sign in with. A store's page is public if its owner shares it.

# Matrimonial
Only admins, and approved members of the opposite gender, see a profile. It does not show your name. Its contact phone is shown only after an interest is accepted.

# What admins see
Your membership details, points, payments, reports, and what you send for approval. Every change that they make is recorded.

# Who else handles it
The services that host this app and deliver sign-in codes. Crash reports carry no personal data.

# Your choices
In Settings you can edit your profile, download your data and delete your account. Deleting hides your details at once and erases them within 30 days. Payments and receipts stay for the community's accounts. Posts stay as "Deleted member" unless you remove them too. We keep a scrambled fingerprint of a phone number or e-mail that you gave up, so that it does not earn the welcome points again.`,

  contact: "Please ask at the community's office. Its address has not been added here yet.",
};
