import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { Card, Divider, Icon, Row, Stack, Stars, Text } from '../Common';

const STAR_VALUES = [5, 4, 3, 2, 1];

function HistogramRow({ stars, count, totalCount }) {
  const { t } = useTranslation('reviews');
  const { formatNumber } = useFormat();
  const styles = useStyles(createStyles);

  return (
    <Row accessible role="img" aria-label={t('summary.histogramRow', { stars, count })}>
      <Text variant="tinyStrong" color="textSecondary" style={styles.starValue}>
        {stars}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * count) / totalCount}%` }]} />
      </View>
      <Text variant="tiny" color="textSecondary" align="right" style={styles.count}>
        {formatNumber(count)}
      </Text>
    </Row>
  );
}

/** The average and the star histogram of a provider who has at least one review. */
export function RatingSummary({ provider: { ratingAvg, ratingCount, starCounts } }) {
  const { t } = useTranslation('reviews');
  const { formatRating } = useFormat();

  return (
    <Card>
      <Row gap="xl">
        <Stack gap="xs" align="center">
          <Text variant="display">{formatRating(ratingAvg)}</Text>
          <Stars value={ratingAvg} />
          <Text variant="caption" color="textSecondary">
            {t('summary.count', { count: ratingCount })}
          </Text>
        </Stack>
        <Stack gap="xs" grow>
          {STAR_VALUES.map((stars) => (
            <HistogramRow
              key={stars}
              stars={stars}
              count={starCounts[stars - 1]}
              totalCount={ratingCount}
            />
          ))}
        </Stack>
      </Row>
      <Divider />
      <Row>
        <Icon name="shield-check-outline" size={18} color="success" />
        <Text variant="caption" color="textSecondary" grow>
          {t('summary.verifiedOnly')}
        </Text>
      </Row>
    </Card>
  );
}

const createStyles = ({ colors, radii }) => ({
  starValue: { minWidth: 8 },
  track: {
    flex: 1,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.muted,
    overflow: 'hidden',
  },
  bar: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.star },
  count: { minWidth: 22 },
});
