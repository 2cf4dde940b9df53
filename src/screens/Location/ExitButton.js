import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Common';
import { useAuth } from '../../context/AuthContext';

/** The first location prompt replaces the tabs, so the role switch and sign-out are unreachable. */
export function ExitButton() {
  const { t } = useTranslation('location');
  const { account, switchRole, confirmSignOut } = useAuth();
  const action = account.hasProviderProfile
    ? { label: t('switchToProvider'), onPress: () => switchRole('provider') }
    : { label: t('auth:signOut.confirm'), onPress: confirmSignOut };

  return <Button variant="text" size="small" {...action} />;
}
