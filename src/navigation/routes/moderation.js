import { BlockedUsersScreen } from '../../screens/Safety/BlockedUsersScreen';
import { ReportScreen } from '../../screens/Safety/ReportScreen';
import { Routes } from '../routeNames';

export const moderationRoutes = [
  { name: Routes.Report, component: ReportScreen, path: 'report' },
  { name: Routes.BlockedUsers, component: BlockedUsersScreen, path: 'blocked-users' },
];
