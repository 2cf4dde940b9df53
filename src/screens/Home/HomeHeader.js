import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon, IconButton, Row, Text, Touchable } from '../../components/Common';
import { NotificationBell } from '../../components/Notifications/NotificationBell';
import { useAuth } from '../../context/AuthContext';
import { useSearchCenter } from '../../context/SearchCenterContext';
import { Routes } from '../../navigation/routeNames';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { formatDistrictName, formatPlaceName } from '../../utils/placeName';

// Below this width the province does not fit beside the two buttons.
const FULL_PLACE_NAME_MIN_WIDTH = 360;

function getDayPeriod() {
  const hour = new Date().getHours();
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeHeader() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { account } = useAuth();
  const { searchCenter } = useSearchCenter();
  const { width } = useWindowDimensions();
  const [firstName] = account.displayName.split(' ');
  const placeName = formatPlaceName(searchCenter);

  return (
    <Row style={styles.header}>
      <Touchable
        aria-label={t('search:changeCenter', { place: placeName })}
        onPress={() => navigation.navigate(Routes.Location)}
        style={styles.place}
      >
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {t(`greeting.${getDayPeriod()}`, { name: firstName })}
        </Text>
        <Row gap="xs">
          <Icon name="map-marker" size={18} color="accent" />
          <Text variant="heading" numberOfLines={1}>
            {width < FULL_PLACE_NAME_MIN_WIDTH ? formatDistrictName(searchCenter) : placeName}
          </Text>
          <Icon name="chevron-down" />
        </Row>
      </Touchable>
      <IconButton
        icon="heart-outline"
        label={t('search:favorites.title')}
        onPress={() => navigation.navigate(Routes.Favorites)}
      />
      <NotificationBell />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  place: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
