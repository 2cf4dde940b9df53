import { useTranslation } from 'react-i18next';

import { ArtworkTile, Row, Stack, Tag, Text } from '../../components/Common';
import { UrgentTag } from '../../components/Requests/UrgentTag';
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
      <Stack gap="none" grow>
        <Text variant={variant}>{localizeText(service.name)}</Text>
        <Row gap="xs" justify="between" wrap>
          <Text variant="caption" color="textSecondary">
            {joinDetails([formatDistrictName(quoteRequest), formatDateRange(dateFrom, dateTo)])}
          </Text>
          <Row gap="xs">
            {isUrgent && state === 'open' && <UrgentTag />}
            <Tag label={t(`states.${state}`)} tone={STATE_TONES[state]} />
          </Row>
        </Row>
      </Stack>
    </Row>
  );
}
