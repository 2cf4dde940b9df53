import { Image } from 'expo-image';

import { artworkSources } from '../../theme/artworkSources';

/**
 * A decorative 3D picture. `name` is a key of `artworkSources`; a name that the server's catalog
 * gained after this release draws the toolbox.
 */
export function Artwork({ name, size = 40, style }) {
  return (
    <Image
      source={artworkSources[name] ?? artworkSources.toolbox}
      accessible={false}
      accessibilityLabel=""
      contentFit="contain"
      style={[{ width: size, height: size }, style]}
    />
  );
}
