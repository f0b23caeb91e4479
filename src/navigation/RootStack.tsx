import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Dimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { agentScreens } from '../screens/agents/agentScreens';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { NameScreen } from '../screens/auth/NameScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { chatScreens } from '../screens/chat/chatScreens';
import { UpdateRequiredScreen } from '../screens/connection/UpdateRequiredScreen';
import { deckScreens } from '../screens/deck/deckScreens';
import { GuestScreen } from '../screens/guest/GuestScreen';
import { historyScreens } from '../screens/history/historyScreens';
import { homeScreens } from '../screens/home/homeScreens';
import { importScreens } from '../screens/imports/importScreens';
import { ItemScreen } from '../screens/item/ItemScreen';
import { settingsScreens } from '../screens/settings/settingsScreens';
import { CreateWorkspaceScreen } from '../screens/workspaces/CreateWorkspaceScreen';
import { JoinWorkspaceScreen } from '../screens/workspaces/JoinWorkspaceScreen';
import { WorkspacePickerScreen } from '../screens/workspaces/WorkspacePickerScreen';
import { MainTabs } from './MainTabs';
import { OverlayHosts } from './OverlayHosts';
import { ScreenLayout } from './ScreenLayout';
import { SidebarLayout } from './SidebarLayout';
import { createStageCondition } from './useNavigationStage';

const MIN_TABLET_SHORT_SIDE = 600;

const { width, height } = Dimensions.get('screen');
const isTablet = Math.min(width, height) >= MIN_TABLET_SHORT_SIDE;

export const RootStack = createNativeStackNavigator({
  screenOptions: {
    headerShown: false,
    orientation: isTablet ? 'default' : 'portrait_up',
    // From iOS 26 a swipe anywhere goes back, which takes the drags of grids, threads and slides.
    fullScreenGestureEnabled: false,
  },
  layout: ({ state, children }) => (
    <OverlayHosts>
      <SidebarLayout state={state}>{children}</SidebarLayout>
    </OverlayHosts>
  ),
  screenLayout: ({ children }) => <ScreenLayout>{children}</ScreenLayout>,
  groups: {
    UpdateRequired: {
      if: createStageCondition('updateRequired'),
      screens: {
        UpdateRequired: { screen: UpdateRequiredScreen, linking: 'update' },
      },
    },
    SignIn: {
      if: createStageCondition('signIn'),
      screens: {
        SignIn: {
          screen: SignInScreen,
          linking: 'sign-in',
          options: { title: 'Sign in' },
        },
        Code: {
          screen: CodeScreen,
          linking: 'sign-in/code',
          options: { title: 'Sign in' },
        },
      },
    },
    Name: {
      if: createStageCondition('name'),
      screens: {
        Name: {
          screen: NameScreen,
          linking: 'welcome',
          options: { title: 'Welcome' },
        },
      },
    },
    WorkspacePicker: {
      if: createStageCondition('workspacePicker'),
      screens: {
        WorkspacePicker: {
          screen: WorkspacePickerScreen,
          linking: 'workspaces',
          options: { title: 'Your workspaces' },
        },
        CreateWorkspace: {
          screen: CreateWorkspaceScreen,
          linking: 'workspaces/new',
          options: { title: 'New workspace' },
        },
        JoinWorkspace: {
          screen: JoinWorkspaceScreen,
          linking: 'join/:code?',
          options: { title: 'Join a workspace' },
        },
      },
    },
    Workspace: {
      if: createStageCondition('workspace'),
      screens: {
        Tabs: MainTabs,
        Item: { screen: ItemScreen, linking: 'items/:itemId' },
        ...historyScreens,
        ...chatScreens,
        ...settingsScreens,
        ...homeScreens,
        ...importScreens,
        ...agentScreens,
        ...deckScreens,
      },
    },
    // Last and without a condition: it needs no session, and is never the initial route.
    Guest: {
      screens: { Guest: { screen: GuestScreen, linking: 'guest/:token' } },
    },
  },
}).with(({ Navigator }) => {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return <Navigator screenOptions={{ animation }} />;
});

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
