import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, Row, Sheet, Text } from '../../components/Common';
import { LeadHeading } from '../../components/Leads/LeadHeading';
import { RequestDetails } from '../../components/Requests/RequestDetails';

/** Opens the whole request in a sheet, so that the quote form keeps its input. */
export function LeadSummaryCard({ lead }) {
  const { t } = useTranslation('leads');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Card gap="sm" onPress={() => setIsSheetOpen(true)}>
        <LeadHeading lead={lead} />
        <Text variant="caption" numberOfLines={2}>
          {lead.description}
        </Text>
        <Row gap="none">
          <Text variant="label" color="accent">
            {t('detail.request')}
          </Text>
          <Icon name="chevron-right" size={18} color="accent" />
        </Row>
      </Card>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('detail.request')}>
        <RequestDetails quoteRequest={lead} />
      </Sheet>
    </>
  );
}
