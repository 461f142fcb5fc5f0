import { logFailure } from './failures.ts';
import { ApiError } from './http/api-error.ts';

/** Under the app's ten seconds, so that it hears why a call failed. */
export const OUTSIDE_DEADLINE_MS = 7000;

/** Calls mail, a store or a push service. Its failure or silence is logged, and becomes a 503. */
export async function callOutside<T>(service: string, call: () => Promise<T>): Promise<T> {
  let timer: NodeJS.Timeout | undefined;
  const silence = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error('No answer in time')), OUTSIDE_DEADLINE_MS);
  });
  try {
    return await Promise.race([call(), silence]);
  } catch (error) {
    logFailure(service, error);
    throw new ApiError('unavailable', `${service} is unavailable. Try again.`, 2);
  } finally {
    clearTimeout(timer);
  }
}
