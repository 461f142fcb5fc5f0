import { FileFault } from './file-fault.ts';

/** So many rows show how a file writes every row. */
const HABIT = 100;
const HALF_A_NUMBER = /^[+\-−]?\d+[.,]$/;

/** Watches a CSV's rows go by, and then tells whether the last was cut short. */
export class CutOffWatch {
  private last?: { cells: readonly string[]; where: string };
  private readonly earlier = { rows: 0, fewestCells: Infinity, shortestEnd: Infinity };

  constructor(private readonly width: number) {}

  see(cells: readonly string[], where: string): void {
    const { earlier, last } = this;
    if (last) {
      earlier.rows++;
      earlier.fewestCells = Math.min(earlier.fewestCells, last.cells.length);
      earlier.shortestEnd = Math.min(earlier.shortestEnd, this.endOf(last.cells).length);
    }
    this.last = { cells, where };
  }

  /** A missing line end proves nothing alone, since editors and Google Sheets leave it off. */
  check(hasLineEnd: boolean): void {
    if (!this.last) return;
    const { cells, where } = this.last;
    const { rows, fewestCells, shortestEnd } = this.earlier;
    const fault = (sign: string, cure: string) =>
      new FileFault(`${sign}, so the file seems cut off; if it is whole, ${cure}`, where);

    const alwaysFull = rows >= HABIT && fewestCells >= this.width;
    if (cells.length < this.width && (!hasLineEnd || alwaysFull)) {
      throw fault(`the last row has ${cells.length} of ${this.width} cells`, 'add the empty ones');
    }
    const end = this.endOf(cells);
    // A cut empties one cell at most. Two empty cells are more likely scores yet to come.
    const isShortest = rows >= HABIT && end.length < shortestEnd && cells.slice(-2).some(Boolean);
    if (!hasLineEnd && (isShortest || HALF_A_NUMBER.test(end))) {
      throw fault(`the last cell stops at ${JSON.stringify(end)}`, 'end it with a line break');
    }
  }

  private endOf(cells: readonly string[]): string {
    return cells[this.width - 1] ?? '';
  }
}
