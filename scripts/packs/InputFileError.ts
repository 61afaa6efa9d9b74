/** A file that the user supplied is unusable. Reported without a stack trace. */
export class InputFileError extends Error {
  constructor(description: string, filePath: string, cause: unknown) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    super(`cannot use ${description} '${filePath}': ${reason}`, {cause});
  }
}
