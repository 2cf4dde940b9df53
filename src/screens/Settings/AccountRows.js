import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, RowGroup } from '../../components/Common';
import { useAuth } from '../../context/AuthContext';
import { useOpenCounts } from '../../hooks/useModeration';
import { Routes } from '../../navigation/routeNames';

export function AccountRows() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { account, activeRole } = useAuth();
  const { caseCount, certificationCount } = useOpenCounts();

  return (
    <RowGroup title={t('groups.account')}>
      {account.roles.includes('moderator') && (
        <ListRow
          icon="shield-account-outline"
          tone="warning"
          title={t('moderationQueue')}
          trailing={<Badge count={caseCount + certificationCount} />}
          onPress={() => navigation.navigate(Routes.Moderation)}
        />
      )}
      {activeRole === 'provider' ? (
        <ListRow
          icon="card-account-details-outline"
          title={t('providerProfile.title')}
          subtitle={t('providerProfile.subtitle')}
          onPress={() => navigation.navigate(Routes.ProviderEdit)}
        />
      ) : (
        <ListRow
          icon="heart-outline"
          title={t('search:favorites.title')}
          onPress={() => navigation.navigate(Routes.Favorites)}
        />
      )}
      <ListRow
        icon="account-cancel-outline"
        tone="neutral"
        title={t('blockedUsers')}
        onPress={() => navigation.navigate(Routes.BlockedUsers)}
      />
    </RowGroup>
  );
}
