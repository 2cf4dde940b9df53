import { LegalScreen } from '../../screens/Legal/LegalScreen';
import { NotificationsScreen } from '../../screens/Notifications/NotificationsScreen';
import { DeleteAccountScreen } from '../../screens/Settings/DeleteAccountScreen';
import { EditAccountScreen } from '../../screens/Settings/EditAccountScreen';
import { Routes } from '../routeNames';

export const deleteAccountRoute = {
  name: Routes.DeleteAccount,
  component: DeleteAccountScreen,
  path: 'account/delete',
};

export const accountRoutes = [
  { name: Routes.Notifications, component: NotificationsScreen, path: 'notifications' },
  { name: Routes.EditAccount, component: EditAccountScreen, path: 'account/edit' },
  { name: Routes.Legal, component: LegalScreen, path: 'legal/:document', isPublic: true },
  deleteAccountRoute,
];
