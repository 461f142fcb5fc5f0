import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH, PAGE_MARGIN } from '../constants/layout';

/** The smallest phones are below this width. */
const NARROW = 360;

/** The width of the content's centred column, and the space on each side of it. */
export function useColumn(): { width: number; gutter: number; narrow: boolean } {
  const window = useWindowDimensions();
  const width = Math.min(window.width, COLUMN_WIDTH) - 2 * PAGE_MARGIN;
  return { width, gutter: (window.width - width) / 2, narrow: window.width < NARROW };
}
