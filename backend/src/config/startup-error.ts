/** A reason not to start that the operator can mend, shown without a stack trace. */
export class StartupError extends Error {}
