import { useTranslation } from 'react-i18next';

import {
  Button,
  hasDisplayableData,
  QueryView,
  Screen,
  ScreenHeader,
} from '../../components/Common';
import { FormSkeleton } from '../../components/Form';
import { LeadHeading } from '../../components/Leads/LeadHeading';
import { useLead } from '../../hooks/useLeads';
import { OwnQuoteCard } from './OwnQuoteCard';
import { QuoteForm } from './QuoteForm';
import { canEditQuote } from './quoteStatus';

export function QuoteFormScreen({ navigation, route }) {
  const { t } = useTranslation('leads');
  const query = useLead(route.params.requestId);
  const lead = hasDisplayableData(query) ? query.data : null;

  if (lead && (lead.allowedActions.includes('quote') || canEditQuote(lead))) {
    return <QuoteForm lead={lead} />;
  }
  return (
    <Screen
      header={<ScreenHeader title={t('form.title')} />}
      footer={lead && <Button label={t('common:done')} onPress={() => navigation.goBack()} />}
    >
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {() => (
          <>
            <LeadHeading lead={lead} variant="title" />
            {lead.quote && <OwnQuoteCard quote={lead.quote} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
