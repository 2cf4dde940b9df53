import { useTranslation } from 'react-i18next';

import { PagedList, Screen, ScreenHeader } from '../../components/Common';
import { NoReviews } from '../../components/Reviews/NoReviews';
import { RatingSummary } from '../../components/Reviews/RatingSummary';
import { ReviewCard } from '../../components/Reviews/ReviewCard';
import { useProvider } from '../../hooks/useProviderProfile';
import { useProviderReviews } from '../../hooks/useReviews';

const renderReview = ({ item }) => <ReviewCard review={item} />;

export function ProviderReviewsScreen({ route }) {
  const { providerId } = route.params;
  const { t } = useTranslation('reviews');
  const { data: provider } = useProvider(providerId);
  const query = useProviderReviews(providerId);
  const hasRatings = provider?.ratingCount > 0 && query.items.length > 0;

  return (
    <Screen scroll={false} header={<ScreenHeader title={t('title')} />}>
      <PagedList
        query={query}
        renderItem={renderReview}
        header={hasRatings && <RatingSummary provider={provider} />}
        empty={<NoReviews />}
      />
    </Screen>
  );
}
