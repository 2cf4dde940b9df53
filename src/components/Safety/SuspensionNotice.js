import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStyles } from '../../context/ThemeContext';
import { useComposeEmail } from '../../hooks/useComposeEmail';
import { useOperator } from '../../hooks/useOperator';
import { spacing } from '../../theme/tokens';
import { Button, Icon, InfoRow, Notice, Row, Sheet, Stack, Text, Touchable } from '../Common';

/** A banner with the reason and the support address, which opens the full explanation. */
export function SuspensionNotice({ reason, topInset }) {
  const { t } = useTranslation('safety');
  const styles = useStyles(createStyles);
  const composeEmail = useComposeEmail();
  const [isOpen, setIsOpen] = useState(false);
  const supportEmail = useOperator().data?.supportEmail;

  function contactSupport() {
    setIsOpen(false);
    composeEmail(supportEmail);
  }

  return (
    <>
      <Touchable
        onPress={() => setIsOpen(true)}
        style={[styles.banner, { paddingTop: topInset + spacing.sm }]}
      >
        <Row gap="md">
          <Icon name="account-lock-outline" color="error" />
          <Stack gap="none" grow aria-live="polite">
            <Text variant="label" color="error">
              {t('suspension.title')}
            </Text>
            <Text variant="caption" numberOfLines={2}>
              {t('suspension.reason', { reason })}
            </Text>
            {Boolean(supportEmail) && (
              <Text variant="caption" color="textSecondary">
                {t('suspension.support', { email: supportEmail })}
              </Text>
            )}
          </Stack>
          <Icon name="chevron-right" color="error" />
        </Row>
      </Touchable>
      <Sheet
        isOpen={isOpen}
        title={t('suspension.title')}
        onClose={() => setIsOpen(false)}
        footer={supportEmail && <Button label={t('suspension.contact')} onPress={contactSupport} />}
      >
        <Notice tone="warning" title={t('suspension.reasonLabel')} message={reason} />
        <Text color="textSecondary">{t('suspension.consequences')}</Text>
        {Boolean(supportEmail) && (
          <InfoRow icon="email-outline" label={t('suspension.appeal')} text={supportEmail} />
        )}
      </Sheet>
    </>
  );
}

const createStyles = ({ colors }) => ({
  banner: {
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.errorTint,
  },
});
