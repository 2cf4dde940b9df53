import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { Photo, Touchable } from '../Common';
import { PhotoViewer } from './PhotoViewer';

/** A row of thumbnails that open in the viewer. Renders nothing without photos. */
export function PhotoStrip({ urls, size = 88 }) {
  const { t } = useTranslation('photos');
  const [viewedIndex, setViewedIndex] = useState(null);
  if (urls.length === 0) return null;

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}
      >
        {urls.map((url, index) => (
          <Touchable
            key={url}
            aria-label={t('view', { number: index + 1 })}
            onPress={() => setViewedIndex(index)}
          >
            <Photo url={url} isThumbnail style={[styles.photo, { width: size, height: size }]} />
          </Touchable>
        ))}
      </ScrollView>
      <PhotoViewer urls={urls} index={viewedIndex} onClose={() => setViewedIndex(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: { gap: spacing.sm },
  photo: { borderRadius: radii.control },
});
