import {
  findFocusedRoute,
  type NavigationState,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import {
  SidePanelContext,
  useResponsiveLayout,
} from '../components/useResponsiveLayout';
import { SIDEBAR_WIDTH } from '../theme/layout';
import { useMovementDuration } from '../theme/motion';
import { getHiddenProps } from './getHiddenProps';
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
      {hasSidebar && isInWorkspace && focusedRoute && (
        <CollapsibleColumn
          isCollapsed={isSidePanelOpen && !fitsSidebarAndPanel}
        >
          <Sidebar focusedRoute={focusedRoute} />
        </CollapsibleColumn>
      )}
      <View style={styles.screens}>
        <SidePanelContext value={setIsSidePanelOpen}>
          {children}
        </SidePanelContext>
      </View>
    </View>
  );
}

function CollapsibleColumn({
  isCollapsed,
  children,
}: {
  isCollapsed: boolean;
  children: ReactNode;
}) {
  const slideStyle = {
    width: isCollapsed ? 0 : SIDEBAR_WIDTH,
    transitionProperty: 'width',
    transitionDuration: useMovementDuration('sidebar'),
  } as const;
  return (
    <Animated.View
      {...getHiddenProps(isCollapsed)}
      style={[styles.column, slideStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  column: { overflow: 'hidden', alignItems: 'flex-end' },
  screens: { flex: 1 },
});
