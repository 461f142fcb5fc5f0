/** Stands for a figure that is not known. */
const UNKNOWN = '–';

type Figure = number | null | undefined;

const known = (write: (value: number) => string) => (value: Figure) =>
  value == null ? UNKNOWN : write(value).replace('-', '−');

const rounded = (value: number, places: number) => Number(value.toFixed(places));
const signed = known((value) => (value > 0 ? `+${value}` : String(value)));

/** US sports coverage writes numbers alike in English and Spanish. */
export const numberFormats = {
  /** "+104", "−108". */
  odds: signed,
  /** A line or a stat: "24.5", "25", "−3". */
  line: known((value) => String(rounded(value, 2))),
  /** "+2.5", "−3.5", "PK". */
  spread: (value: Figure) => (value === 0 ? 'PK' : signed(value)),
  /** Always with one decimal: "126.0". */
  average: known((value) => rounded(value, 1).toFixed(1)),
  /** Of a share from 0 to 1: "54%". */
  percent: known((share) => `${Math.round(rounded(share * 100, 6))}%`),
  /** "12–3", and "9–6–1" with a tie. */
  record: (wins: number, losses: number, ties = 0) =>
    (ties ? [wins, losses, ties] : [wins, losses]).join('–'),
};
