/** Something wrong with a file, which only the operator can fix. */
export class FileFault extends Error {
  constructor(cause: string, where?: string) {
    super(where ? `${where}: ${cause}` : cause);
  }
}

/** Adds the place to a fault. Any other error is not the file's, and passes unchanged. */
export function locate(error: unknown, where: string): unknown {
  return error instanceof FileFault ? new FileFault(error.message, where) : error;
}

/** Turns a library's refusal to read a file into a fault. */
export function unreadable(what: string, error: unknown): FileFault {
  if (error instanceof FileFault) return error;
  const cause = error instanceof Error ? error.message : String(error);
  return new FileFault(`${what} (${cause.replace(/[\s\p{Cc}]+/gu, ' ')})`);
}
