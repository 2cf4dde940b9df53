import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/Common';
import { useAuth } from '../../context/AuthContext';

export function SignOutRow() {
  const { t } = useTranslation('auth');
  const { confirmSignOut } = useAuth();

  return (
    <ListRow
      icon="logout"
      title={t('signOut.confirm')}
      isDestructive
      hasChevron={false}
      onPress={confirmSignOut}
    />
  );
}
