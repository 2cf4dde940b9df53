import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { OverflowMenu } from '../../components/Common';
import { useAuth } from '../../context/AuthContext';
import { useRunAction } from '../../hooks/useRunAction';
import { Routes } from '../../navigation/routeNames';

/** Setup replaces the tabs, so this menu has the account actions of Settings. */
export function SetupExitMenu() {
  const { t } = useTranslation('providerSetup');
  const navigation = useNavigation();
  const { switchRole, confirmSignOut } = useAuth();
  const runAction = useRunAction();

  const switchToCustomer = () => runAction(() => switchRole('customer'));

  const items = [
    { label: t('setup.switchToCustomer'), icon: 'swap-horizontal', onPress: switchToCustomer },
    {
      label: t('auth:signOut.confirm'),
      icon: 'logout',
      isDestructive: true,
      onPress: confirmSignOut,
    },
    {
      label: t('settings:deletion.title'),
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () => navigation.navigate(Routes.DeleteAccount),
    },
  ];
  return <OverflowMenu title={t('setup.exit')} label={t('setup.exit')} items={items} />;
}
