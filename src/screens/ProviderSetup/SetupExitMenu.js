import { useTranslation } from 'react-i18next';

import { OverflowMenu } from '../../components/Common';
import { useConfirmDiscard } from '../../components/Form';
import { useAuth } from '../../context/AuthContext';
import { useSnackbar } from '../../context/FeedbackContext';

/** Setup replaces the tabs, so it carries the two ways out that Settings otherwise offers. */
export function SetupExitMenu({ hasUnsavedChanges }) {
  const { t } = useTranslation('providerSetup');
  const { switchRole, confirmSignOut } = useAuth();
  const confirmDiscard = useConfirmDiscard();
  const showSnackbar = useSnackbar();

  async function switchToCustomer() {
    if (hasUnsavedChanges && !(await confirmDiscard())) return;
    await switchRole('customer').catch((error) => showSnackbar(error.message, { tone: 'error' }));
  }

  const items = [
    { label: t('setup.switchToCustomer'), icon: 'swap-horizontal', onPress: switchToCustomer },
    {
      label: t('auth:signOut.confirm'),
      icon: 'logout',
      isDestructive: true,
      onPress: confirmSignOut,
    },
  ];
  return <OverflowMenu title={t('setup.exit')} label={t('setup.exit')} items={items} />;
}
