import { createContext, useContext, useEffect } from 'react';
import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 700;
const MIN_WIDE_SHORT_SIDE = 500;
const MIN_SIDEBAR_WIDTH = 1000;
const MIN_SIDEBAR_AND_PANEL_WIDTH = 1240;

export function useResponsiveLayout() {
  const { width, height } = useWindowDimensions();
  const isWide =
    width >= MIN_WIDE_WIDTH && Math.min(width, height) >= MIN_WIDE_SHORT_SIDE;
  return {
    isWide,
    hasSidebar: isWide && width >= MIN_SIDEBAR_WIDTH && width > height,
    fitsSidebarAndPanel: width >= MIN_SIDEBAR_AND_PANEL_WIDTH,
  };
}

export const SidePanelContext = createContext<
  ((isOpen: boolean) => void) | null
>(null);

/** Lets the sidebar make room while a side panel is showing. */
export function useReserveSidePanelSpace(isShowing: boolean): void {
  const setIsSidePanelOpen = useContext(SidePanelContext);
  useEffect(() => {
    if (!isShowing) {
      return undefined;
    }
    setIsSidePanelOpen?.(true);
    return () => setIsSidePanelOpen?.(false);
  }, [isShowing, setIsSidePanelOpen]);
}
