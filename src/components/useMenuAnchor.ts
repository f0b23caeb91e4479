import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { measureView, type MenuAnchor } from './MenuPressable';

/** The state of a menu that opens beside the view with `viewRef`. `anchor` is undefined while it is closed. */
export function useMenuAnchor() {
  const viewRef = useRef<View>(null);
  const [anchor, setAnchor] = useState<MenuAnchor>();
  return {
    viewRef,
    anchor,
    openMenu: () => setAnchor(measureView(viewRef.current)),
    closeMenu: () => setAnchor(undefined),
  };
}
