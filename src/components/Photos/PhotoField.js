import { useEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '../../context/ThemeContext';
import { useDraftPhotos } from '../../hooks/usePhotos';
import { Icon, Text, Touchable } from '../Common';
import { FieldFrame } from '../Form';
import { PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';
import { usePhotoPicker } from './usePhotoPicker';

/**
 * A grid of photos. The form value is a list of photo URLs; validate it with `photoUrlsSchema`.
 *
 * @param {object} props Also accepts the props of FieldFrame.
 * @param {number} props.limit
 * @param {boolean} [props.keepsCopies] Saves local copies for `useDraftPhotos`.
 */
export function PhotoField({ control, name, limit, keepsCopies = false, ...frameProps }) {
  const { t } = useTranslation('photos');
  const styles = useStyles(createStyles);
  const {
    field: { ref, value: urls, onChange },
    fieldState,
  } = useController({ control, name });
  const { savePhotoCopy, removePhotoCopies } = useDraftPhotos();
  const [viewedIndex, setViewedIndex] = useState(null);
  const latestUrlsRef = useRef(urls);
  const { openPicker, pickerSheet } = usePhotoPicker({
    limit: limit - urls.length,
    onPick: (uris) => updateUrls((currentUrls) => [...currentUrls, ...uris]),
  });

  useEffect(() => {
    latestUrlsRef.current = urls;
  }, [urls]);

  // An upload can end before the previous change has rendered, when `urls` is out of date.
  function updateUrls(transform) {
    latestUrlsRef.current = transform(latestUrlsRef.current);
    onChange(latestUrlsRef.current);
  }

  function replaceWithUpload(uri, uploadedUrl) {
    updateUrls((currentUrls) => currentUrls.map((url) => (url === uri ? uploadedUrl : url)));
    if (keepsCopies) savePhotoCopy(uploadedUrl, uri);
  }

  function removePhoto(removedUrl) {
    updateUrls((currentUrls) => currentUrls.filter((url) => url !== removedUrl));
    if (keepsCopies) removePhotoCopies([removedUrl]);
  }

  return (
    <FieldFrame {...frameProps} ref={ref} error={fieldState.error}>
      <View style={styles.grid}>
        {urls.map((url, index) => (
          <View key={url} style={styles.cell}>
            <PhotoTile
              url={url}
              number={index + 1}
              onPress={() => setViewedIndex(index)}
              onUploaded={(uploadedUrl) => replaceWithUpload(url, uploadedUrl)}
              onRemove={() => removePhoto(url)}
            />
          </View>
        ))}
        {urls.length < limit && (
          <View style={styles.cell}>
            <Touchable aria-label={t('add')} style={styles.addButton} onPress={openPicker}>
              <Icon name="camera-plus-outline" size={26} color="accent" />
              <Text variant="tinyStrong" color="accent" align="center">
                {t('add')}
              </Text>
              {limit > 1 && (
                <Text variant="tiny" color="textSecondary">
                  {urls.length} / {limit}
                </Text>
              )}
            </Touchable>
          </View>
        )}
      </View>
      {pickerSheet}
      <PhotoViewer urls={urls} index={viewedIndex} onClose={() => setViewedIndex(null)} />
    </FieldFrame>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  addButton: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
});
