import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '../theme/layout';

const MIN_BOTTOM_INSET = 16;
const CREATE_BUTTON_GAP = 12;

/** The distance that content keeps from the bottom of the window. */
export function useBottomInset(): number {
  return Math.max(MIN_BOTTOM_INSET, useSafeAreaInsets().bottom);
}

/** The bottom offset of a control that floats above the tab bar. */
export function useTabBarClearance(): number {
  return useBottomInset() + TAB_BAR_HEIGHT + CREATE_BUTTON_GAP;
}
