import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../context/ThemeContext';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { usePhotoUpload } from '../../hooks/usePhotos';
import { Icon, Photo, Text, Touchable } from '../Common';

/** Fills its parent with a local photo and uploads it, showing progress or a retry button. */
export function UploadingPhoto({ uri, onUploaded }) {
  const { t } = useTranslation('photos');
  const styles = useStyles(createStyles);

  const { progress, error, retry } = usePhotoUpload(uri, onUploaded);
  const percent = Math.round(progress * 100);
  const showError = useEffectEvent(useErrorSnackbar());

  useEffect(() => {
    if (error) showError(error);
  }, [error]);

  return (
    <>
      <Photo url={uri} style={StyleSheet.absoluteFill} />
      {error ? (
        <Touchable aria-label={t('upload.retryLabel')} style={styles.overlay} onPress={retry}>
          <Icon name="refresh" size={24} color="onMedia" />
          <Text variant="tinyStrong" color="onMedia" align="center">
            {t('upload.retry')}
          </Text>
        </Touchable>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={t('upload.inProgress')}
          aria-valuenow={percent}
          style={styles.overlay}
        >
          <Text variant="label" color="onMedia">
            {t('upload.percent', { percent })}
          </Text>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${percent}%` }]} />
          </View>
        </View>
      )}
    </>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.scrim,
  },
  track: { width: '60%', height: 4, borderRadius: radii.pill, backgroundColor: colors.placeholder },
  bar: { height: 4, borderRadius: radii.pill, backgroundColor: colors.onMedia },
});
