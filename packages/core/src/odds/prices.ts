/** The chance at which an American price breaks even. */
export function impliedChance(odds: number): number {
  return odds < 0 ? -odds / (100 - odds) : 100 / (odds + 100);
}

export function americanFromDecimal(decimal: number): number {
  return Math.round(decimal >= 2 ? (decimal - 1) * 100 : -100 / (decimal - 1));
}
