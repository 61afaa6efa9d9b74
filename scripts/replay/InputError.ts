/** A fault in the user's file or arguments. It is printed without a stack trace. */
export class InputError extends Error {}
