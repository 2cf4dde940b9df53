import { useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { spacing } from '../../theme/tokens';
import { Icon, Row, Stack, Text, useScrollIntoView } from '../Common';

/**
 * The label, hint and error around an input.
 *
 * @param {object} props
 * @param {import('react').Ref} [props.ref] Pass `field.ref` when the input cannot take focus, so that a
 *   failed submit scrolls to it.
 * @param {'label' | 'title'} [props.labelVariant] 'title' is for a question that heads a step.
 * @param {string | { message: string }} [props.error] Its message is a text or an i18n key.
 * @param {string} [props.counter] Shown at the trailing edge, under the input.
 */
export function FieldFrame({
  ref,
  label,
  labelVariant = 'label',
  isOptional,
  hint,
  error,
  counter,
  children,
}) {
  const { t, i18n } = useTranslation('form');
  const { viewRef, scrollIntoView } = useScrollIntoView();
  useImperativeHandle(ref, () => ({ focus: scrollIntoView }), [scrollIntoView]);

  const message = typeof error === 'string' ? error : error?.message;
  const errorText = message && i18n.exists(message) ? t(message) : message;
  useVoiceOverAnnouncement(errorText);

  return (
    <Stack ref={viewRef} gap={labelVariant === 'title' ? 'md' : 'sm'}>
      {Boolean(label) && (
        <Row align="baseline" justify="between">
          <Text variant={labelVariant}>{label}</Text>
          {isOptional && (
            <Text variant="caption" color="placeholder" style={styles.optionalLabel}>
              {t('optional')}
            </Text>
          )}
        </Row>
      )}
      {children}
      {Boolean(errorText || hint || counter) && (
        <Row gap="xs" align="start">
          {errorText ? (
            <>
              <Icon name="alert-circle-outline" size={17} color="error" />
              <Text variant="caption" color="error" role="alert" aria-live="polite" grow>
                {errorText}
              </Text>
            </>
          ) : (
            <Text variant="caption" color="textSecondary" grow>
              {hint}
            </Text>
          )}
          {Boolean(counter) && (
            <Text variant="caption" color="placeholder" style={styles.counter}>
              {counter}
            </Text>
          )}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  optionalLabel: { flexShrink: 0 },
  counter: { flexShrink: 0, marginLeft: spacing.md },
});
