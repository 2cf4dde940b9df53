import { useTranslation } from 'react-i18next';

import { ArtworkTile, Row, Stack, Tag, TitleBlock } from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';
import { formatDistrictName } from '../../utils/placeName';
import { joinDetails } from '../../utils/text';

const STATE_TONES = {
  open: 'info',
  accepted: 'accent',
  completed: 'success',
  cancelled: 'neutral',
  expired: 'warning',
};

/** Artwork, service, district, dates and state. `variant` is the title's. */
export function RequestHeading({ quoteRequest, variant = 'heading' }) {
  const { t } = useTranslation('requests');
  const { formatDateRange, localizeText } = useFormat();
  const { service, state, dateFrom, dateTo, isUrgent } = quoteRequest;

  return (
    <Row gap="md">
      <ArtworkTile name={service.artwork} size={52} />
      <TitleBlock
        title={localizeText(service.name)}
        subtitle={joinDetails([
          formatDistrictName(quoteRequest),
          formatDateRange(dateFrom, dateTo),
        ])}
        variant={variant}
      />
      <Stack gap="xs" align="end">
        <Tag label={t(`states.${state}`)} tone={STATE_TONES[state]} />
        {isUrgent && state === 'open' && (
          <Tag label={t('urgent')} tone="error" icon="lightning-bolt" />
        )}
      </Stack>
    </Row>
  );
}
