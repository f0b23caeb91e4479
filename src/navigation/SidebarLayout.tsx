import {
  findFocusedRoute,
  type NavigationState,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SidePanelContext,
  useResponsiveLayout,
} from '../components/useResponsiveLayout';
import { Sidebar } from './Sidebar';
import { useNavigationStage } from './useNavigationStage';
import { useSearchShortcut } from './useSearchShortcut';

const FULL_WINDOW_ROUTES = ['Guest', 'Present'];

/** Puts the sidebar beside the stack of screens in a wide, landscape window. */
export function SidebarLayout({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}) {
  const { hasSidebar, fitsSidebarAndPanel } = useResponsiveLayout();
  const [isSidePanelOpen, setIsSidePanelOpen] = useState(false);
  const route = findFocusedRoute(state);
  const isInWorkspace =
    useNavigationStage() === 'workspace' &&
    !FULL_WINDOW_ROUTES.includes(route?.name ?? '');
  useSearchShortcut(isInWorkspace);
  // The tab navigator has no state until its first change.
  const focusedRoute = route?.name === 'Tabs' ? { name: 'Home' } : route;
  return (
    <View style={styles.row}>
      {hasSidebar &&
        isInWorkspace &&
        focusedRoute &&
        (fitsSidebarAndPanel || !isSidePanelOpen) && (
          <Sidebar focusedRoute={focusedRoute} />
        )}
      <View style={styles.screens}>
        <SidePanelContext value={setIsSidePanelOpen}>
          {children}
        </SidePanelContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
});
