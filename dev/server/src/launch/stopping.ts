/** Every write is a transaction, so stopping at once loses nothing. Children stop on `exit`. */
export function exitWhenAsked(): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
  // A signal sent to npm alone ends the shell between us, which does not pass it on.
  if (process.env.npm_lifecycle_event) {
    const parent = process.ppid;
    setInterval(() => process.ppid === parent || process.exit(), 500).unref();
  }
}
