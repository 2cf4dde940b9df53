import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

const STAR_VALUES = [1, 2, 3, 4, 5];

function getStarIcon(starValue, value) {
  if (value >= starValue - 0.25) return 'star';
  return value >= starValue - 0.75 ? 'star-half-full' : 'star-outline';
}

/** Five stars that show `value`. With `onChange`, they are a large radio group. */
export function Stars({ value, onChange, size = onChange ? 48 : 16 }) {
  const { t } = useTranslation('common');
  const { formatNumber } = useFormat();
  const renderStar = (starValue) => (
    <Icon key={starValue} name={getStarIcon(starValue, value)} size={size} color="star" />
  );

  if (!onChange) {
    const label = t('rating.outOfFive', { rating: formatNumber(value) });
    return (
      <Row gap="none" accessible role="img" aria-label={label}>
        {STAR_VALUES.map(renderStar)}
      </Row>
    );
  }

  return (
    <Row gap="xs" justify="center" role="radiogroup" aria-label={t('rating.label')}>
      {STAR_VALUES.map((starValue) => (
        <Touchable
          key={starValue}
          role="radio"
          aria-checked={starValue === value}
          aria-label={t('rating.stars', { count: starValue })}
          onPress={() => onChange(starValue)}
        >
          {renderStar(starValue)}
        </Touchable>
      ))}
    </Row>
  );
}
