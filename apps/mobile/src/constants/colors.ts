const light = {
  page: '#ffffff',
  card: '#eeeeee',
  text: '#1d1d1d',
  muted: '#555555',
  rule: '#c4c4c4',
  green: '#177901',
  red: '#cc0000',
  caution: '#7a5f00',
  /** Letters on a team's colour. */
  onTeam: '#ffffff',
  /** Chart bars that carry no result. Not for text. */
  neutral: '#b0b0b0',
  /** Empty tracks and skeletons, on page or card. Not for text. */
  track: '#dedede',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  page: '#1d1d1d',
  card: '#2e2e2e',
  text: '#ffffff',
  muted: '#aaaaaa',
  rule: '#555555',
  green: '#5cc761',
  red: '#ff6b6b',
  caution: '#facc15',
  onTeam: '#ffffff',
  neutral: '#6b6b6b',
  track: '#3e3e3e',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;
