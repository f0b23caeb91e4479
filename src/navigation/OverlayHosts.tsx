import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { PortalHost } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { MENU_PORTAL_HOST } from '../components/ContextMenu';
import { ModalBackground, ModalStackProvider } from '../components/ModalStack';
import { NotificationListener } from '../notifications/NotificationListener';
import { SyncPrompts } from '../screens/connection/SyncPrompts';
import { WorkspaceHost } from '../screens/workspaces/WorkspaceHost';
import { useAppSelector } from '../store/hooks';
import { usePendingLink } from './usePendingLink';

/** Sheets and menus render here, inside the navigation container, so that they can navigate. */
export function OverlayHosts({ children }: { children: ReactNode }) {
  const userId = useAppSelector(state => state.auth.session?.user.id);
  const workspaceId = useAppSelector(state => state.preferences.workspaceId);
  usePendingLink();
  return (
    <ModalStackProvider>
      <NotificationListener />
      {/* The key drops open sheets in the render in which their user or workspace goes. */}
      <BottomSheetModalProvider key={`${userId} ${workspaceId}`}>
        <ModalBackground>{children}</ModalBackground>
        <WorkspaceHost />
        <SyncPrompts />
        <PortalHost name={MENU_PORTAL_HOST} />
      </BottomSheetModalProvider>
    </ModalStackProvider>
  );
}
