import { useTranslation } from 'react-i18next';

import {
  Button,
  hasDisplayableData,
  Notice,
  OverflowMenu,
  QueryView,
  Row,
  Screen,
  ScreenHeader,
  Section,
} from '../../components/Common';
import { LeadHeading } from '../../components/Leads/LeadHeading';
import { RequestDetails } from '../../components/Requests/RequestDetails';
import { useLead } from '../../hooks/useLeads';
import { useUserSafetyActions } from '../../hooks/useSafetyActions';
import { Routes } from '../../navigation/routeNames';
import { LeadCustomerCard } from './LeadCustomerCard';
import { LeadTags } from './LeadTags';
import { OwnQuoteCard } from './OwnQuoteCard';
import { canEditQuote } from './quoteStatus';
import { useLeadActions } from './useLeadActions';

export function LeadDetailScreen({ navigation, route }) {
  const { t } = useTranslation('leads');
  const { requestId } = route.params;
  const query = useLead(requestId);
  const lead = hasDisplayableData(query) ? query.data : null;
  const { dismissLead, restoreLead, withdrawQuote, isWithdrawing } = useLeadActions();
  const safetyItems = useUserSafetyActions(lead?.customer, { onBlocked: navigation.goBack });

  const openQuoteForm = () => navigation.navigate(Routes.QuoteForm, { requestId });

  async function dismissAndGoBack() {
    if ((await dismissLead(lead)) && navigation.isFocused()) navigation.goBack();
  }

  function renderFooter() {
    if (lead.jobId) {
      const openJob = () => navigation.navigate(Routes.JobDetail, { jobId: lead.jobId });
      return <Button label={t('detail.openJob')} onPress={openJob} />;
    }
    if (canEditQuote(lead)) {
      return (
        <Row>
          <Button
            label={t('withdraw.action')}
            variant="secondary"
            isBusy={isWithdrawing}
            onPress={() => withdrawQuote(lead, { onEditInstead: openQuoteForm })}
          />
          <Button label={t('editQuote')} grow onPress={openQuoteForm} />
        </Row>
      );
    }
    if (!lead.allowedActions.includes('quote')) return null;
    return (
      <Row>
        {lead.allowedActions.includes('dismiss') && (
          <Button label={t('dismiss.action')} variant="secondary" onPress={dismissAndGoBack} />
        )}
        <Button label={t('sendQuote')} grow onPress={openQuoteForm} />
      </Row>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('detail.title')} actions={<OverflowMenu items={safetyItems} />} />
      }
      footer={lead && renderFooter()}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {() => (
          <>
            <LeadHeading lead={lead} variant="title" />
            <LeadTags lead={lead} />
            {lead.allowedActions.includes('restore') && (
              <Notice
                tone="neutral"
                icon="eye-off-outline"
                message={t('detail.dismissed')}
                action={{ label: t('restore.action'), onPress: () => restoreLead(lead) }}
              />
            )}
            {lead.quote && <OwnQuoteCard quote={lead.quote} />}
            <Section title={t('detail.request')}>
              <RequestDetails quoteRequest={lead} />
            </Section>
            <LeadCustomerCard lead={lead} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
