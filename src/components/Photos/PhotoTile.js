import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../context/ThemeContext';
import { isUploadedPhoto } from '../../services/api/photos';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Icon, Photo, Touchable } from '../Common';
import { UploadingPhoto } from './UploadingPhoto';

/** One photo of a PhotoField. `number` is its 1-based position. */
export function PhotoTile({ url, number, onPress, onUploaded, onRemove }) {
  const { t } = useTranslation('photos');
  const styles = useStyles(createStyles);

  return (
    <View style={styles.tile}>
      {isUploadedPhoto(url) ? (
        <Touchable aria-label={t('view', { number })} style={styles.preview} onPress={onPress}>
          <Photo url={url} isThumbnail style={StyleSheet.absoluteFill} />
        </Touchable>
      ) : (
        <UploadingPhoto uri={url} onUploaded={onUploaded} />
      )}
      <Touchable aria-label={t('remove', { number })} style={styles.remove} onPress={onRemove}>
        <View style={styles.removeIcon}>
          <Icon name="close" size={16} color="onMedia" />
        </View>
      </Touchable>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  tile: { aspectRatio: 1, borderRadius: radii.control, overflow: 'hidden' },
  preview: { flex: 1 },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: spacing.xs,
    alignItems: 'flex-end',
  },
  removeIcon: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.scrim },
});
