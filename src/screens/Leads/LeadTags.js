import { useTranslation } from 'react-i18next';

import { Row, Tag } from '../../components/Common';
import { UrgentTag } from '../../components/Requests/UrgentTag';
import { useFormat } from '../../hooks/useFormat';

/** What helps a provider decide whether to quote. `children` are further tags, shown first. */
export function LeadTags({ lead, children }) {
  const { t } = useTranslation('leads');
  const { formatDateRange } = useFormat();
  const { quoteCount, photoUrls } = lead;
  const isOpen = lead.state === 'open';

  return (
    <Row wrap gap="xs">
      {children}
      {lead.isUrgent && isOpen ? (
        <UrgentTag />
      ) : (
        <Tag label={formatDateRange(lead.dateFrom, lead.dateTo)} icon="calendar-outline" />
      )}
      {isOpen && lead.isInvited && (
        <Tag label={t('tags.invited')} tone="accent" icon="account-star" />
      )}
      {photoUrls.length > 0 && (
        <Tag label={t('tags.photos', { count: photoUrls.length })} icon="image-outline" />
      )}
      {isOpen && quoteCount > 0 && <Tag label={t('tags.quotes', { count: quoteCount })} />}
      {isOpen && quoteCount === 0 && <Tag label={t('tags.noQuotes')} tone="success" />}
    </Row>
  );
}
