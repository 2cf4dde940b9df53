import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Divider,
  IconButton,
  Row,
  Stack,
  Tag,
  Text,
  Touchable,
} from '../../components/Common';
import { LeadHeading } from '../../components/Leads/LeadHeading';
import { useFormat } from '../../hooks/useFormat';
import { Routes } from '../../navigation/routeNames';
import { LeadTags } from './LeadTags';
import { canEditQuote, getQuoteStatus } from './quoteStatus';
import { useLeadActions } from './useLeadActions';

export const LeadCard = memo(function LeadCard({ lead }) {
  const { t } = useTranslation('leads');
  const { formatPrice } = useFormat();
  const navigation = useNavigation();
  const status = lead.quote && getQuoteStatus(lead.quote);
  const priceTry = lead.quote ? lead.quote.priceTry : lead.budgetTry;
  const openDetails = () => navigation.navigate(Routes.LeadDetail, { requestId: lead.id });

  return (
    <Card>
      <Touchable onPress={openDetails}>
        <Stack>
          <LeadHeading lead={lead} />
          <Text variant="caption" numberOfLines={2}>
            {lead.description}
          </Text>
          <LeadTags lead={lead}>
            {status && (
              <Tag
                label={t(`quoteStatus.${status.name}.title`)}
                tone={status.tone}
                icon={status.icon}
              />
            )}
          </LeadTags>
        </Stack>
      </Touchable>
      <Divider />
      <Row>
        <Stack gap="none" grow accessible>
          <Text variant="tiny" color="textSecondary">
            {t(lead.quote ? 'yourQuote' : 'budget')}
          </Text>
          <Text variant="bodyStrong">{priceTry ? formatPrice(priceTry) : t('noBudget')}</Text>
        </Stack>
        <LeadCardActions lead={lead} onOpenDetails={openDetails} />
      </Row>
    </Card>
  );
});

function LeadCardActions({ lead, onOpenDetails }) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const { dismissLead, restoreLead } = useLeadActions();
  const openQuoteForm = () => navigation.navigate(Routes.QuoteForm, { requestId: lead.id });

  if (canEditQuote(lead)) {
    return (
      <Button label={t('editQuote')} variant="secondary" size="small" onPress={openQuoteForm} />
    );
  }
  if (lead.allowedActions.includes('restore')) {
    return (
      <Button
        label={t('restore.action')}
        variant="secondary"
        size="small"
        icon="undo-variant"
        onPress={() => restoreLead(lead)}
      />
    );
  }
  if (!lead.allowedActions.includes('quote')) {
    return (
      <Button label={t('openDetails')} variant="secondary" size="small" onPress={onOpenDetails} />
    );
  }
  return (
    <>
      <IconButton
        icon="eye-off-outline"
        label={t('dismiss.action')}
        shape="square"
        color="textSecondary"
        onPress={() => dismissLead(lead)}
      />
      <Button label={t('sendQuote')} size="small" onPress={openQuoteForm} />
    </>
  );
}
