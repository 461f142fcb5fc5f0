import { Logger } from '@nestjs/common';

const EMAIL_ADDRESS = /[^\s<>"'(/]+@[^\s<>"')/]+/g;

/** Drizzle's own message quotes a query's values, so only the error beneath it is ever shown. */
export function rootCause(error: unknown): Error & { code?: unknown } {
  if (error instanceof AggregateError) return rootCause(error.errors[0]);
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause ? rootCause(error.cause) : error;
}

/** One line that is safe to log or print. */
export function describeFailure(error: unknown): string {
  return rootCause(error).message.replace(EMAIL_ADDRESS, '[address]');
}

export function logFailure(context: string, error: unknown): void {
  const stack = rootCause(error).stack?.replace(EMAIL_ADDRESS, '[address]');
  Logger.error(describeFailure(error), stack, context);
}

export function exitWith(error: unknown): never {
  console.error(rootCause(error).message);
  process.exit(1);
}
