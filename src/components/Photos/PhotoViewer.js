import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../context/ThemeContext';
import { spacing } from '../../theme/tokens';
import { IconButton, Row, Stack, Text } from '../Common';
import { ZoomablePhoto } from './ZoomablePhoto';

/**
 * Shows photos full screen.
 *
 * @param {object} props
 * @param {string[]} props.urls Photo URLs or local URIs.
 * @param {?number} props.index The photo to open at, or null while closed.
 */
export function PhotoViewer({ urls, index, onClose }) {
  return index === null ? null : <OpenViewer urls={urls} initialIndex={index} onClose={onClose} />;
}

function OpenViewer({ urls, initialIndex, onClose }) {
  const { t } = useTranslation('photos');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);

  function moveIndex(step) {
    if (urls[index + step]) setIndex(index + step);
  }

  return (
    <Modal
      aria-label={t('viewer.title')}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.viewer}>
        <StatusBar style="light" />
        <ZoomablePhoto
          key={urls[index]}
          url={urls[index]}
          label={t('viewer.photo', { number: index + 1 })}
          onSwipe={moveIndex}
        />
        <Stack style={[styles.close, { top: insets.top + spacing.sm }]}>
          <IconButton icon="close" variant="onMedia" label={t('viewer.close')} onPress={onClose} />
        </Stack>
        {urls.length > 1 && (
          <Row style={[styles.pager, { bottom: insets.bottom + spacing.lg }]}>
            <IconButton
              icon="chevron-left"
              variant="plain"
              color="onMedia"
              label={t('viewer.previous')}
              isDisabled={index === 0}
              onPress={() => moveIndex(-1)}
            />
            <Text variant="label" color="onMedia">
              {index + 1} / {urls.length}
            </Text>
            <IconButton
              icon="chevron-right"
              variant="plain"
              color="onMedia"
              label={t('viewer.next')}
              isDisabled={index === urls.length - 1}
              onPress={() => moveIndex(1)}
            />
          </Row>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const createStyles = ({ colors, radii }) => ({
  viewer: { flex: 1, backgroundColor: colors.media },
  close: { position: 'absolute', right: spacing.gutter },
  pager: {
    position: 'absolute',
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
});
