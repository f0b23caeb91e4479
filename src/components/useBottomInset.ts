import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '../theme/layout';

const MIN_BOTTOM_INSET = 16;
const FLOATING_CONTROL_GAP = 12;
/** iOS leaves spare space above its home indicator; Android's inset can be filled with buttons. */
const TAB_BAR_INSET_OVERLAP = Platform.OS === 'ios' ? 8 : 0;

/** The distance that content keeps from the bottom of the window. */
export function useBottomInset(): number {
  return Math.max(MIN_BOTTOM_INSET, useSafeAreaInsets().bottom);
}

export function useTabBarOffset(): number {
  return Math.max(MIN_BOTTOM_INSET, useBottomInset() - TAB_BAR_INSET_OVERLAP);
}

/** The bottom offset of a control that floats above the tab bar. */
export function useTabBarClearance(): number {
  return useTabBarOffset() + TAB_BAR_HEIGHT + FLOATING_CONTROL_GAP;
}
