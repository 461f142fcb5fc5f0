import { stringify } from 'csv-stringify/sync';

export interface SampleFile {
  name: string;
  text: string;
}

/** A CSV file headed by its rows' keys, or no file where there are no rows. */
export function csvFile(name: string, rows: object[]): SampleFile[] {
  const cast = { boolean: (value: boolean) => (value ? 'TRUE' : 'FALSE') };
  return rows.length
    ? [{ name: `${name}.csv`, text: stringify(rows, { header: true, cast }) }]
    : [];
}
