import { CodeEntryScreen } from '../../screens/Auth/CodeEntryScreen';
import { WelcomeScreen } from '../../screens/Auth/WelcomeScreen';
import { Routes } from '../routeNames';

export const authRoutes = [
  { name: Routes.Welcome, component: WelcomeScreen, path: 'welcome' },
  { name: Routes.CodeEntry, component: CodeEntryScreen, path: 'sign-in/:email' },
];
