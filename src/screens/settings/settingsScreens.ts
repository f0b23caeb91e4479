import { PasskeysScreen } from './PasskeysScreen';
import { PlanMembersScreen } from './PlanMembersScreen';
import { ProfileScreen } from './ProfileScreen';

export const settingsScreens = {
  PlanMembers: {
    screen: PlanMembersScreen,
    linking: 'workspace/members',
    options: { title: 'Plan & members' },
  },
  Profile: { screen: ProfileScreen, linking: 'profile' },
  Passkeys: { screen: PasskeysScreen, linking: 'passkeys' },
};
