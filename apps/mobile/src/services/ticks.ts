const TICK = 5_000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

/** One timer for all that follows the time, so that it all changes in the same frame. */
export function onTick(listener: () => void): () => void {
  if (!listeners.size) timer = setInterval(() => listeners.forEach((tell) => tell()), TICK);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (!listeners.size) clearInterval(timer);
  };
}

/** Joins several ways to stop listening into one. */
export function stopAll(...stops: (() => void)[]): () => void {
  return () => stops.forEach((stop) => stop());
}
