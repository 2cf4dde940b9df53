import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, Notice, Row, Text } from '../../components/Common';
import { useProvider } from '../../hooks/useProviderProfile';

function ProviderNotice({ providerId, wasRefused, onRemove }) {
  const { t } = useTranslation('wizard');
  const { data: provider, error } = useProvider(providerId);

  if (wasRefused || error?.status === 404) {
    const action = { label: t('invited.remove'), onPress: onRemove };
    return <Notice tone="warning" message={t('invited.unavailable')} action={action} />;
  }
  if (!provider) return null;
  return (
    <Card padding="md">
      <Row gap="md">
        <Avatar user={provider} size={36} />
        <Text variant="caption" grow>
          {t('invited.message', { name: provider.displayName })}
        </Text>
      </Row>
    </Card>
  );
}

/** Renders nothing unless the request was started from a provider's profile. */
export function InvitedProviderNotice({ form }) {
  const providerId = useWatch({ control: form.control, name: 'providerId' });
  if (!providerId) return null;
  return (
    <ProviderNotice
      providerId={providerId}
      wasRefused={['counterpart_unavailable', 'own_account'].includes(form.formError?.code)}
      onRemove={() => form.setValue('providerId', null)}
    />
  );
}
