export const operationsErrors = {
  SMS_NOT_OFFERED: [409, "This community sends no codes by SMS. Use your e-mail address."],
  EMAIL_NOT_OFFERED: [409, "This community sends no codes by e-mail. Use your phone number."],
  SMS_COUNTRY_NOT_SERVED: [
    409,
    "Codes can't be sent by SMS to this country. Use e-mail, or contact the community's office.",
  ],
  SMS_LIMIT_REACHED: [409, "No more codes can be sent by SMS today. Use e-mail, or try again tomorrow."],
  CODE_NOT_SENT: [503, "The code could not be sent. Check what you typed, and try again."],
} as const;

export const operationsProblems = {} as const;
