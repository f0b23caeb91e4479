import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme/typography';

/** The factor by which a table's cells grow with the system font scale. */
export function useTextScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}
