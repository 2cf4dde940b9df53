import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useProviderReviews } from '../../hooks/useReviews';
import { Routes } from '../../navigation/routeNames';
import { Button, QueryView, Section, Skeleton } from '../Common';
import { NoReviews } from './NoReviews';
import { RatingSummary } from './RatingSummary';
import { ReviewCard } from './ReviewCard';

const PREVIEW_COUNT = 3;

function NewestReviews({ providerId }) {
  const query = useProviderReviews(providerId);
  return (
    <QueryView query={query} skeleton={<Skeleton count={1} />} isCompact>
      {() =>
        query.items
          .slice(0, PREVIEW_COUNT)
          .map((review) => <ReviewCard key={review.id} review={review} />)
      }
    </QueryView>
  );
}

/** A profile's star histogram and newest reviews. */
export function ProviderReviewsSection({ provider }) {
  const { t } = useTranslation('reviews');
  const navigation = useNavigation();

  return (
    <Section title={t('title')}>
      {provider.ratingCount === 0 ? (
        <NoReviews isCompact />
      ) : (
        <>
          <RatingSummary provider={provider} />
          <NewestReviews providerId={provider.id} />
        </>
      )}
      {provider.ratingCount > PREVIEW_COUNT && (
        <Button
          label={t('seeAll', { total: provider.ratingCount })}
          variant="secondary"
          onPress={() => navigation.navigate(Routes.ProviderReviews, { providerId: provider.id })}
        />
      )}
    </Section>
  );
}
