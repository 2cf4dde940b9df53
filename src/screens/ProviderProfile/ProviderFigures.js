import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { Routes } from '../../navigation/routeNames';
import { Card, IconTile, Row, Sheet, StatRow, Text } from '../../components/Common';

const RATES = [
  { name: 'priceAdherenceRate', icon: 'cash-check', tone: 'success' },
  { name: 'cancellationRate', icon: 'calendar-remove-outline', tone: 'warning' },
];

/** A profile's rating, job count and first rate. Pressing the rate explains all rates. */
export function ProviderFigures({ provider }) {
  const { t } = useTranslation('providerProfile');
  const navigation = useNavigation();
  const { formatNumber, formatPercent, formatRating } = useFormat();
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const rates = RATES.filter(({ name }) => provider[name] !== null);

  const ratingItem =
    provider.ratingAvg === null
      ? { value: t('common:rating.new'), label: t('figures.noReviews') }
      : {
          value: formatRating(provider.ratingAvg),
          label: t('figures.reviews', { count: provider.ratingCount }),
          hasStar: true,
          onPress: () => navigation.navigate(Routes.ProviderReviews, { providerId: provider.id }),
        };
  const jobCountItem = {
    value: formatNumber(provider.completedJobCount),
    label: t('figures.jobsDone', { count: provider.completedJobCount }),
  };
  // A fourth figure does not fit on a small phone.
  const rateItems = rates.slice(0, 1).map(({ name }) => ({
    value: formatPercent(provider[name]),
    label: t(`figures.${name}.label`),
    hasInfo: true,
    onPress: () => setIsExplanationOpen(true),
  }));

  return (
    <>
      <StatRow items={[ratingItem, jobCountItem, ...rateItems]} />
      <Sheet
        isOpen={isExplanationOpen}
        title={t('figures.title')}
        onClose={() => setIsExplanationOpen(false)}
      >
        {rates.map(({ name, icon, tone }) => (
          <Card key={name}>
            <Row gap="md">
              <IconTile icon={icon} tone={tone} />
              <Text variant="bodyStrong" grow>
                {t(`figures.${name}.title`)}
              </Text>
              <Text variant="title">{formatPercent(provider[name])}</Text>
            </Row>
            <Text color="textSecondary">{t(`figures.${name}.explanation`)}</Text>
          </Card>
        ))}
        <Text variant="caption" color="textSecondary">
          {t('figures.note')}
        </Text>
      </Sheet>
    </>
  );
}
