import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, QueryView, Row, Section, Text } from '../../components/Common';
import { LeadHeading } from '../../components/Leads/LeadHeading';
import { UrgentTag } from '../../components/Requests/UrgentTag';
import { Routes } from '../../navigation/routeNames';

const VISIBLE_LEAD_COUNT = 3;

/** @param {{ query: object }} props The result of `useLeads('new')`. */
export function NewestLeads({ query }) {
  const { t } = useTranslation('providerHome');
  const navigation = useNavigation();
  const leads = query.items.slice(0, VISIBLE_LEAD_COUNT);

  const seeAll = {
    label: t('common:seeAll'),
    onPress: () => navigation.navigate(Routes.Leads, { status: 'new' }),
  };

  function renderLead(lead) {
    return (
      <Card
        key={lead.id}
        gap="sm"
        onPress={() => navigation.navigate(Routes.LeadDetail, { requestId: lead.id })}
      >
        <LeadHeading lead={lead} variant="bodyStrong" />
        <Row>
          {lead.isUrgent && <UrgentTag />}
          <Text variant="caption" numberOfLines={1} grow>
            {lead.description}
          </Text>
        </Row>
      </Card>
    );
  }

  const emptyState = (
    <Card>
      <EmptyState
        isCompact
        artwork={['mailbox']}
        title={t('leads.emptyTitle')}
        message={t('leads.emptyMessage')}
        action={{
          label: t('editProfile'),
          variant: 'secondary',
          onPress: () => navigation.navigate(Routes.ProviderEdit),
        }}
      />
    </Card>
  );

  return (
    <Section title={t('leads.title')} action={leads.length > 0 && seeAll}>
      <QueryView query={query} skeleton="cards" isCompact>
        {() => (leads.length > 0 ? leads.map(renderLead) : emptyState)}
      </QueryView>
    </Section>
  );
}
