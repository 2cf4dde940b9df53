import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isUploadedPhoto } from '../../services/api/photos';
import { Avatar, Button, Row, Stack } from '../Common';
import { FieldFrame } from '../Form';
import { UploadingPhoto } from './UploadingPhoto';
import { usePhotoPicker } from './usePhotoPicker';

const AVATAR_SIZE = 104;

/**
 * The form value is a photo URL or null; validate it with `avatarUrlSchema`.
 *
 * @param {object} props Also accepts the props of FieldFrame.
 * @param {{id: string, displayName: string}} props.user Provides the initials shown without a photo.
 */
export function AvatarField({ control, name, user, ...frameProps }) {
  const { t } = useTranslation('photos');
  const {
    field: { ref, value: url, onChange },
    fieldState,
  } = useController({ control, name });
  const { openPicker, pickerSheet } = usePhotoPicker({
    isSquare: true,
    onPick: ([uri]) => onChange(uri),
  });

  return (
    <FieldFrame {...frameProps} ref={ref} error={fieldState.error}>
      <Stack align="center">
        {url && !isUploadedPhoto(url) ? (
          <View style={styles.upload}>
            <UploadingPhoto key={url} uri={url} onUploaded={onChange} />
          </View>
        ) : (
          <Avatar user={{ ...user, avatarUrl: url }} size={AVATAR_SIZE} />
        )}
        <Row justify="center" wrap>
          <Button
            variant="secondary"
            size="small"
            icon="camera-outline"
            label={t(url ? 'avatar.change' : 'add')}
            onPress={openPicker}
          />
          {Boolean(url) && (
            <Button
              variant="destructiveText"
              size="small"
              label={t('avatar.remove')}
              onPress={() => onChange(null)}
            />
          )}
        </Row>
      </Stack>
      {pickerSheet}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  upload: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    overflow: 'hidden',
  },
});
