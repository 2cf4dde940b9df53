import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { IconButton, Row, Text } from '../../components/Common';
import { usePhotoPicker } from '../../components/Photos/usePhotoPicker';
import { useStyles, useTheme } from '../../context/ThemeContext';
import constraints from '../../services/api/constraints.json';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '../../theme/tokens';
import { containsContactDetails } from '../../utils/contactDetails';
import { countCodePoints } from '../../utils/text';
import { useMessageDraft } from './useMessageDraft';

const MAX_TEXT_LENGTH = constraints.MessageSend.text.maxLength;
const MAX_PHOTO_COUNT = 6;
const MAX_LINE_COUNT = 5;

/** Owns the typed text, so that typing renders nothing else. */
export function Composer({ pairKey, onSend, onContactDetailsChange }) {
  const { t } = useTranslation('chat');
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const [draft, setDraft] = useMessageDraft(pairKey);
  const { openPicker, pickerSheet } = usePhotoPicker({
    limit: MAX_PHOTO_COUNT,
    onPick: (uris) => uris.forEach((photoUri) => onSend({ photoUri })),
  });

  const text = draft.trim();
  const excessLength = countCodePoints(text) - MAX_TEXT_LENGTH;
  const hasContactDetails = containsContactDetails(text);

  useEffect(() => {
    onContactDetailsChange(hasContactDetails);
    return () => onContactDetailsChange(false);
  }, [hasContactDetails, onContactDetailsChange]);

  async function sendText() {
    setDraft('');
    const isQueued = await onSend({ text });
    if (!isQueued) setDraft((newText) => draft + newText);
  }

  return (
    <>
      {excessLength > 0 && (
        <Text role="alert" variant="caption" color="error" align="center">
          {t('composer.tooLong', { count: excessLength })}
        </Text>
      )}
      <Row align="end">
        <IconButton
          icon="camera-outline"
          color="accent"
          label={t('composer.addPhoto')}
          onPress={openPicker}
        />
        <View style={styles.frame}>
          {/* An invisible copy of the text gives the frame its height. */}
          <Text aria-hidden numberOfLines={MAX_LINE_COUNT} style={styles.sizer}>
            {`${draft}\u200B`}
          </Text>
          <TextInput
            multiline
            value={draft}
            onChangeText={setDraft}
            aria-label={t('composer.label')}
            placeholder={t('composer.label')}
            placeholderTextColor={colors.placeholder}
            cursorColor={colors.accent}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="send"
          variant="filled"
          label={t('composer.send')}
          isDisabled={text === '' || excessLength > 0}
          onPress={sendText}
        />
      </Row>
      {pickerSheet}
    </>
  );
}

function createStyles({ colors, spacing, typography }) {
  const padding = { paddingHorizontal: spacing.lg, paddingTop: 10, paddingBottom: 10 };
  return {
    frame: {
      flex: 1,
      minHeight: MIN_TOUCH_SIZE,
      borderRadius: MIN_TOUCH_SIZE / 2,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    sizer: { ...padding, opacity: 0 },
    input: {
      ...padding,
      ...typography.body,
      position: 'absolute',
      inset: 0,
      color: colors.text,
      textAlignVertical: 'top',
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  };
}
