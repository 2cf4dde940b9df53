import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Skeleton, SkeletonBlock, StatRow } from '../../components/Common';
import { useSnackbar } from '../../context/FeedbackContext';
import { useFormat } from '../../hooks/useFormat';
import { useQuoteStatistics } from '../../hooks/useLeads';
import { useOwnProviderProfile } from '../../hooks/useProviderProfile';
import { Routes } from '../../navigation/routeNames';
import { radii } from '../../theme/tokens';

const NO_VALUE = '–';

export function ProviderStatistics() {
  const { t } = useTranslation('providerHome');
  const { formatNumber, formatPercent, formatRating } = useFormat();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { data: profile, isPending } = useOwnProviderProfile();
  const { data: statistics } = useQuoteStatistics();

  if (isPending) {
    return (
      <Skeleton>
        <SkeletonBlock height={70} radius={radii.card} />
      </Skeleton>
    );
  }
  if (!profile) return null;

  const hasWinRate = statistics?.decidedCount > 0;
  const winRateExplanation = hasWinRate
    ? t('winRate.explanation', statistics)
    : t('winRate.definition');

  return (
    <StatRow
      items={[
        {
          value: profile.ratingAvg ? formatRating(profile.ratingAvg) : NO_VALUE,
          label: t('reviews', { count: profile.ratingCount }),
          hasStar: true,
          onPress: () => navigation.navigate(Routes.ProviderReviews, { providerId: profile.id }),
        },
        {
          value: formatNumber(profile.completedJobCount),
          label: t('completedJobs', { count: profile.completedJobCount }),
          onPress: () => navigation.navigate(Routes.Jobs),
        },
        {
          value: hasWinRate ? formatPercent(statistics.winRate) : NO_VALUE,
          label: t('winRate.label'),
          hasInfo: true,
          onPress: () => showSnackbar(winRateExplanation, { tone: 'info' }),
        },
      ]}
    />
  );
}
