/** Told how much of a step is done, from 0 to 1. */
export type Progress = (step: string, share: number) => void;

export const noProgress: Progress = () => undefined;

/** Rewrites one line in a terminal, and prints a line at each quarter in a log. */
export function printedProgress(): Progress {
  const { stdout } = process;
  const notches = stdout.isTTY ? 100 : 4;
  let shown = '';
  return (step, share) => {
    const line = `${step}: ${(Math.floor(share * notches) * 100) / notches}%`;
    if (line !== shown) stdout.write(line + (stdout.isTTY && share < 1 ? '\r' : '\n'));
    shown = line;
  };
}
