import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Icon, Row, Stack, Text, Touchable } from '../../components/Common';
import { NotificationBell } from '../../components/Notifications/NotificationBell';
import { useAuth } from '../../context/AuthContext';
import { Routes } from '../../navigation/routeNames';
import { spacing } from '../../theme/tokens';

export function ProviderHomeHeader() {
  const { t } = useTranslation('providerHome');
  const navigation = useNavigation();
  const { account } = useAuth();

  return (
    <Row style={styles.header}>
      <Touchable
        aria-label={t('editProfile')}
        style={styles.identity}
        onPress={() => navigation.navigate(Routes.ProviderEdit)}
      >
        <Avatar user={account} size={44} />
        <Stack gap="none" grow>
          <Text variant="caption" color="textSecondary">
            {t('greeting')}
          </Text>
          <Row gap="none">
            <Text variant="heading" numberOfLines={1}>
              {account.displayName}
            </Text>
            <Icon name="chevron-right" size={20} color="textSecondary" />
          </Row>
        </Stack>
      </Touchable>
      <NotificationBell />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.sm },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
