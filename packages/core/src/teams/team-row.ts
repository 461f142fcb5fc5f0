/** Colours are dark enough for white letters at 4.5:1. */
export type TeamRow = readonly [
  abbr: string,
  place: string,
  nickname: string,
  color: string,
  ...otherNames: string[],
];

export type Divisions = Record<string, readonly TeamRow[]>;
