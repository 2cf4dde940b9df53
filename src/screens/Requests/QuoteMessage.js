import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text, Touchable } from '../../components/Common';
import { spacing } from '../../theme/tokens';

const MAX_UNCOLLAPSED_LENGTH = 240;
const COLLAPSED_LINE_COUNT = 3;

/** A long message starts collapsed, so that one quote cannot push the others off the screen. */
export function QuoteMessage({ message, color }) {
  const { t } = useTranslation('requests');
  const [isExpanded, setIsExpanded] = useState(false);

  if (isExpanded || message.length <= MAX_UNCOLLAPSED_LENGTH) {
    return (
      <Text variant="caption" color={color}>
        {message}
      </Text>
    );
  }
  return (
    <Touchable style={styles.collapsed} onPress={() => setIsExpanded(true)}>
      <Text variant="caption" color={color} numberOfLines={COLLAPSED_LINE_COUNT}>
        {message}
      </Text>
      <Text variant="label" color="accent">
        {t('quote.readMore')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  collapsed: { gap: spacing.xs },
});
