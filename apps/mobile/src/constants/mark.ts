export const MARK_SIZE = 26;

/** Three rising bars crossed by a line, in a square of MARK_SIZE. */
export const MARK_SHAPES = [
  { x: 2, y: 16, width: 6, height: 9, rx: 1.5, color: 'muted' },
  { x: 10, y: 6.5, width: 6, height: 18.5, rx: 1.5, color: 'green' },
  { x: 18, y: 1, width: 6, height: 24, rx: 1.5, color: 'green' },
  { x: 0, y: 11.4, width: 26, height: 2, rx: 1, color: 'text' },
] as const;
