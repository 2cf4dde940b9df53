import { Image } from 'expo-image';
import { useMemo } from 'react';

import { useTheme } from '../../context/ThemeContext';
import { buildPhotoSource } from '../../services/api/photoSource';

const FADE_DURATION_MS = 150;

/**
 * An uploaded photo, requested with the session token. The caller sizes it through `style`.
 *
 * @param {object} props Also accepts the props of expo-image's Image.
 * @param {string} props.url The relative URL, `/photos/<id>`.
 * @param {string} [props.label] Without it, the photo is decorative.
 */
export function Photo({
  url,
  isThumbnail = false,
  label = '',
  contentFit = 'cover',
  style,
  ...props
}) {
  const { colors } = useTheme();
  // expo-image loads the photo again when it gets a new source object.
  const source = useMemo(
    () => buildPhotoSource(isThumbnail ? `${url}/thumbnail` : url),
    [url, isThumbnail],
  );
  return (
    <Image
      source={source}
      recyclingKey={url}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      contentFit={contentFit}
      transition={FADE_DURATION_MS}
      style={[contentFit === 'cover' && { backgroundColor: colors.muted }, style]}
      {...props}
    />
  );
}
