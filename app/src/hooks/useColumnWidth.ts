import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH } from '@/theme/layout';

/** The width of the app, which in a wide window is less than the window's. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, COLUMN_WIDTH);
}
