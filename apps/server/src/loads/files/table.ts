/** The habits of one file, which settle how its numbers and dates read. */
export interface Style {
  /** Commas part the cells, so a comma before three digits marks thousands. */
  commaSeparated: boolean;
  /** What dates such as 10/26/2025 prove about the others in the file. */
  dateOrder: () => 'month-first' | 'day-first' | 'mixed' | 'unknown';
}

export const PLAIN_STYLE: Style = { commaSeparated: true, dateOrder: () => 'unknown' };

/** One way to see a file as a header with rows under it. */
export interface Table {
  header: string[];
  /** Where the header is, as a fault names it. */
  headerAt: string;
  style: Style;
  /** Gives each row's cells by their places in the header. Those not wanted may be left out. */
  eachRow(
    wanted: { places: number[]; shortRows: boolean },
    take: (cells: string[], where: string) => void,
  ): Promise<void>;
}
