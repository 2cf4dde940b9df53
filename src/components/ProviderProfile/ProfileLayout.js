import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormat } from '../../hooks/useFormat';
import { useRefetchActiveQueries } from '../../hooks/useRefetchActiveQueries';
import { spacing } from '../../theme/tokens';
import {
  BackButton,
  Gradient,
  hasDisplayableData,
  QueryView,
  Row,
  Screen,
  Stack,
  Text,
} from '../Common';
import { AVATAR_SIZE, ProfileIdentity, ProfileSkeleton } from './ProfileIdentity';

// Horizontal, so that the fixed bar and the curve that scrolls under it form one surface.
const GRADIENT_PROPS = { gradient: 'profile', start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };
// The scroll offset at which the name under the avatar has left the screen.
const NAME_END_OFFSET = AVATAR_SIZE + spacing.xxxl;

/**
 * A provider's screen: a gradient bar, a curve with the avatar and name, and the query's states.
 * Without a `title`, the bar shows the name after it has scrolled out of view.
 * `renderActions`, `renderFooter` and `children` are called with the profile once it is loaded.
 */
export function ProfileLayout({ query, title, renderActions, renderFooter, children }) {
  const insets = useSafeAreaInsets();
  const refetchActiveQueries = useRefetchActiveQueries();
  const isFocused = useIsFocused();
  const { formatDisplayName } = useFormat();
  const [isPastName, setIsPastName] = useState(false);
  const profile = hasDisplayableData(query) ? query.data : null;

  const header = (
    <Gradient {...GRADIENT_PROPS} style={{ paddingTop: insets.top }}>
      {isFocused && <StatusBar style="light" />}
      <Row style={styles.bar}>
        <BackButton />
        <Text variant="heading" color="onGradient" numberOfLines={1} grow>
          {title ?? (profile && isPastName && formatDisplayName(profile))}
        </Text>
        {profile && renderActions?.(profile)}
      </Row>
    </Gradient>
  );

  return (
    <Screen
      isEdgeToEdge
      isPadded={false}
      header={header}
      footer={profile && renderFooter(profile)}
      onRefresh={refetchActiveQueries}
      onScroll={(event) => setIsPastName(event.nativeEvent.contentOffset.y > NAME_END_OFFSET)}
    >
      <View style={styles.curve}>
        <Gradient {...GRADIENT_PROPS} style={StyleSheet.absoluteFill} />
      </View>
      <Stack gap="xl" style={[styles.content, !profile && query.isError && styles.belowCurve]}>
        {profile && <ProfileIdentity profile={profile} />}
        <QueryView query={query} skeleton={<ProfileSkeleton />}>
          {children}
        </QueryView>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  curve: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: AVATAR_SIZE * 0.6,
    borderBottomLeftRadius: '50%',
    borderBottomRightRadius: '50%',
    overflow: 'hidden',
  },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl },
  belowCurve: { paddingTop: AVATAR_SIZE },
});
