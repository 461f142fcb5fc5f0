export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function mean(values: readonly number[]): number | null {
  return values.length ? sum(values) / values.length : null;
}

/** The middle value, or the two middle values of an even count. */
function middle(values: readonly number[]): number[] {
  const sorted = [...values].sort((a, b) => a - b);
  return sorted.slice(Math.ceil(sorted.length / 2) - 1, Math.floor(sorted.length / 2) + 1);
}

export function median(values: readonly number[]): number | null {
  return mean(middle(values));
}

export function lowerMedian(values: readonly number[]): number | null {
  return middle(values)[0] ?? null;
}
