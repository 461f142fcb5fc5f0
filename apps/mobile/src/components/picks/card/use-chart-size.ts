import { useColumn } from '../../../hooks/use-column';

/** The size of a card's chart, which shares its line with the terms. */
export function useChartSize(): { width: number; height: number } {
  const { width, narrow } = useColumn();
  return { width: Math.round(width * (narrow ? 0.41 : 0.46)), height: 50 };
}
