import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { avatarColors } from '../../theme/colors';
import { pickByKey } from '../../utils/pickByKey';
import { getInitials } from '../../utils/text';
import { Icon } from './Icon';
import { Photo } from './Photo';
import { Text } from './Text';

/**
 * The user's photo, or initials while there is none or it fails to load.
 *
 * @param {object} props
 * @param {{ id: string, displayName: ?string, avatarUrl: ?string }} props.user
 * @param {'round' | 'square'} [props.shape]
 * @param {boolean} [props.hasRing] A border in the card color, for overlapping another surface.
 */
export function Avatar({ user, size = 44, shape = 'round', hasRing = false, onLoad }) {
  const { colors } = useTheme();
  const [failedUrl, setFailedUrl] = useState(null);
  const { id, displayName, avatarUrl } = user;
  const frameStyle = {
    width: size,
    height: size,
    borderRadius: shape === 'round' ? size / 2 : size / 4,
    borderWidth: hasRing ? Math.max(2, Math.round(size / 24)) : 0,
    borderColor: colors.card,
    backgroundColor: displayName ? pickByKey(avatarColors, id) : colors.muted,
  };

  function renderContent() {
    if (avatarUrl && avatarUrl !== failedUrl) {
      const recordFailure = () => setFailedUrl(avatarUrl);
      return (
        <Photo
          url={avatarUrl}
          isThumbnail
          onLoad={onLoad}
          onError={recordFailure}
          style={styles.photo}
        />
      );
    }
    if (!displayName) return <Icon name="account" size={size * 0.6} color="placeholder" />;
    const fontStyle = { fontSize: size * 0.36, lineHeight: size * 0.5 };
    return (
      <Text variant="bodyStrong" color="onAvatar" allowFontScaling={false} style={fontStyle}>
        {getInitials(displayName)}
      </Text>
    );
  }

  return (
    <View aria-hidden style={[styles.frame, frameStyle]}>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  photo: { width: '100%', height: '100%' },
});
