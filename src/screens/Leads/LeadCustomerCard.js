import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Card, ProviderIdentity, Text } from '../../components/Common';
import { Routes } from '../../navigation/routeNames';

export function LeadCustomerCard({ lead }) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();

  function openChat() {
    navigation.navigate(Routes.Chat, { customerId: lead.customer.id, requestId: lead.id });
  }

  return (
    <Card>
      <ProviderIdentity provider={lead.customer} subtitle={t('detail.customer')} />
      {lead.allowedActions.includes('ask') && (
        <>
          <Text variant="caption" color="textSecondary">
            {t('detail.privacy')}
          </Text>
          <Button
            label={t('detail.ask')}
            variant="secondary"
            size="small"
            icon="chat-outline"
            onPress={openChat}
          />
        </>
      )}
    </Card>
  );
}
