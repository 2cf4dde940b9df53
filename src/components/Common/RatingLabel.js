import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { Icon } from './Icon';
import { Row } from './Row';
import { Tag } from './Tag';
import { Text } from './Text';

/** "★ 4.9 (128)", or the "New" tag when `ratingAvg` is null. */
export function RatingLabel({ ratingAvg, ratingCount }) {
  const { t } = useTranslation('common');
  const { formatRating, formatNumber } = useFormat();
  if (ratingAvg === null) return <Tag label={t('rating.new')} tone="info" />;

  const rating = formatRating(ratingAvg);
  const label = t('rating.summary', { rating, count: ratingCount });
  return (
    <Row gap="xs" accessible role="img" aria-label={label}>
      <Icon name="star" size={16} color="star" />
      <Text variant="label">{rating}</Text>
      <Text variant="caption" color="textSecondary">
        {`(${formatNumber(ratingCount)})`}
      </Text>
    </Row>
  );
}
