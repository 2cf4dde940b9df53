import { ChatListScreen } from '../screens/Chat/ChatListScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { JobsScreen } from '../screens/Jobs/JobsScreen';
import { LeadsScreen } from '../screens/Leads/LeadsScreen';
import { ProviderHomeScreen } from '../screens/ProviderHome/ProviderHomeScreen';
import { RequestsScreen } from '../screens/Requests/RequestsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { Routes } from './routeNames';

const chatsTab = { name: Routes.Chats, component: ChatListScreen, labelKey: 'chats', icon: 'chat' };
const settingsTab = {
  name: Routes.Settings,
  component: SettingsScreen,
  labelKey: 'settings',
  icon: 'cog',
};

/** An entry without a `component` opens the stack route of that name instead of a tab. */
export const tabsByRole = {
  customer: [
    { name: Routes.Home, component: HomeScreen, labelKey: 'home', icon: 'home' },
    {
      name: Routes.Requests,
      component: RequestsScreen,
      labelKey: 'requests',
      icon: 'clipboard-text',
    },
    { name: Routes.RequestWizard, labelKey: 'getQuotes', icon: 'plus', isRaised: true },
    chatsTab,
    settingsTab,
  ],
  provider: [
    { name: Routes.ProviderHome, component: ProviderHomeScreen, labelKey: 'home', icon: 'home' },
    { name: Routes.Jobs, component: JobsScreen, labelKey: 'jobs', icon: 'briefcase' },
    {
      name: Routes.Leads,
      component: LeadsScreen,
      labelKey: 'leads',
      icon: 'radar',
      isRaised: true,
    },
    chatsTab,
    settingsTab,
  ],
};

export const tabPaths = {
  [Routes.Home]: 'home',
  [Routes.Requests]: 'requests',
  [Routes.ProviderHome]: 'provider-home',
  [Routes.Jobs]: 'jobs',
  [Routes.Leads]: 'leads',
  [Routes.Chats]: 'chats',
  [Routes.Settings]: 'settings',
};
