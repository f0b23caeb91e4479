import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { PortalHost } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { MENU_PORTAL_HOST } from '../components/ContextMenu';

/** Sheets and menus render here, inside the navigation container, so that they can navigate. */
export function OverlayHosts({ children }: { children: ReactNode }) {
  return (
    <BottomSheetModalProvider>
      {children}
      <PortalHost name={MENU_PORTAL_HOST} />
    </BottomSheetModalProvider>
  );
}
