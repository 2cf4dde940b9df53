import { ModerationCaseScreen } from '../../screens/Moderation/ModerationCaseScreen';
import { ModerationHistoryScreen } from '../../screens/Moderation/ModerationHistoryScreen';
import { ModerationScreen } from '../../screens/Moderation/ModerationScreen';
import { ModerationUserScreen } from '../../screens/Moderation/ModerationUserScreen';
import { BlockedUsersScreen } from '../../screens/Safety/BlockedUsersScreen';
import { ReportScreen } from '../../screens/Safety/ReportScreen';
import { Routes } from '../routeNames';

export const moderationRoutes = [
  { name: Routes.Report, component: ReportScreen, path: 'report/:targetType/:targetId' },
  { name: Routes.BlockedUsers, component: BlockedUsersScreen, path: 'blocked-users' },
  { name: Routes.Moderation, component: ModerationScreen, path: 'moderation' },
  {
    name: Routes.ModerationCase,
    component: ModerationCaseScreen,
    path: 'moderation/cases/:caseId',
  },
  {
    name: Routes.ModerationUser,
    component: ModerationUserScreen,
    path: 'moderation/users/:userId',
  },
  {
    name: Routes.ModerationHistory,
    component: ModerationHistoryScreen,
    path: 'moderation/history',
  },
];
