import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { LargeHeader, ListRow, RowGroup, Screen, Text } from '../../components/Common';
import { useAuth } from '../../context/AuthContext';
import { Routes } from '../../navigation/routeNames';
import { AboutRows } from './AboutRows';
import { AccountCard } from './AccountCard';
import { AccountRows } from './AccountRows';
import { DownloadDataRow } from './DownloadDataRow';
import { NotificationRows } from './NotificationRows';
import { LanguageRow, ThemeRow } from './PreferenceRows';
import { RoleSwitch } from './RoleSwitch';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { account } = useAuth();

  return (
    <Screen header={<LargeHeader title={t('title')} />}>
      <AccountCard account={account} onPress={() => navigation.navigate(Routes.EditAccount)} />
      <RoleSwitch />
      <AccountRows />
      <RowGroup title={t('groups.preferences')}>
        <LanguageRow />
        <ThemeRow />
      </RowGroup>
      <NotificationRows />
      <AboutRows />
      <RowGroup title={t('groups.data')}>
        <DownloadDataRow />
        <ListRow
          icon="delete-outline"
          title={t('deletion.title')}
          isDestructive
          onPress={() => navigation.navigate(Routes.DeleteAccount)}
        />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
      </RowGroup>
      <Text variant="caption" color="textSecondary" align="center">
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
