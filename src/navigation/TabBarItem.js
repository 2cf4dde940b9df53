import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Icon, Text, Touchable } from '../components/Common';
import { useStyles } from '../context/ThemeContext';
import { TAB_BAR_OVERHANG } from '../theme/tokens';

const ICON_SIZE = 24;
const RAISED_SIZE = 56;

export function TabBarItem({ tab, isSelected, badgeCount, onPress }) {
  const { t } = useTranslation('navigation');
  const styles = useStyles(createStyles);
  const label = t(`tabs.${tab.labelKey}`);
  const color = isSelected ? 'accent' : 'placeholder';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount ? t('tabWithUnread', { label, unreadCount: badgeCount }) : label}
      style={styles.item}
      onPress={onPress}
    >
      {tab.isRaised ? (
        <View style={styles.raisedIcon}>
          <Icon name={tab.icon} size={26} color="onAccent" />
        </View>
      ) : (
        <View>
          <Icon
            name={isSelected ? tab.icon : `${tab.icon}-outline`}
            size={ICON_SIZE}
            color={color}
          />
          <View style={styles.badge}>
            <Badge count={badgeCount} />
          </View>
        </View>
      )}
      <Text variant="tinyStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }) => ({
  item: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingBottom: spacing.sm,
  },
  raisedIcon: {
    position: 'absolute',
    top: spacing.xs - TAB_BAR_OVERHANG,
    width: RAISED_SIZE,
    height: RAISED_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.accent,
    boxShadow: shadows.card,
  },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    left: ICON_SIZE - spacing.sm,
    width: 40,
    alignItems: 'flex-start',
  },
});
