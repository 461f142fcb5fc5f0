let latest: Promise<unknown> = Promise.resolve();

/** Calls that answer with the account take turns, so an older answer never replaces a newer. */
export function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const done = latest.then(work);
  latest = done.catch(() => undefined);
  return done;
}
