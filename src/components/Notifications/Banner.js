import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../context/ThemeContext';
import { joinDetails } from '../../utils/text';
import { IconButton, Stack, Text, Touchable } from '../Common';

const DURATION_MS = 6000;

/** Slides over the top of the screen, and dismisses itself after `DURATION_MS`. */
export function Banner({ leading, title, subtitle, onPress, onDismiss }) {
  const { t } = useTranslation('notifications');
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const label = joinDetails([title, subtitle]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
    const timeoutId = setTimeout(onDismiss, DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [label, onDismiss]);

  function openBanner() {
    onDismiss();
    onPress();
  }

  return (
    <Animated.View testID="banner" entering={FadeInUp} style={[styles.banner, { top }]}>
      <Touchable aria-label={label} onPress={openBanner} style={styles.content}>
        {leading}
        <Stack gap="none" grow>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Stack>
      </Touchable>
      <IconButton icon="close" variant="plain" label={t('banner.dismiss')} onPress={onDismiss} />
    </Animated.View>
  );
}

const createStyles = ({ colors, isDark, radii, shadows, spacing }) => ({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: isDark ? colors.muted : colors.card,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
});
