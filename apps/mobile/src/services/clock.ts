/** Data time: the moment at which games and odds are read. Plans and age keep real time. */
export interface Clock {
  now(): number;
  /** Tells of a jump, not of time passing. Returns the way to stop listening. */
  onChange(listener: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  onChange: () => () => undefined,
};
