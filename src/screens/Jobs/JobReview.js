import { useTranslation } from 'react-i18next';

import { Notice, Section } from '../../components/Common';
import { getReviewStatus } from '../../components/Jobs/getReviewStatus';
import { ReviewCard } from '../../components/Reviews/ReviewCard';
import { useFormat } from '../../hooks/useFormat';

/** A completed job's review, or the deadline for it. */
export function JobReview({ job }) {
  const { t } = useTranslation('jobs');
  const { formatLongDate } = useFormat();

  if (job.review) {
    return (
      <Section title={t(`review.title.${job.role}`)}>
        <ReviewCard review={job.review} />
      </Section>
    );
  }
  if (job.isReviewHidden) return <Notice tone="neutral" message={t('review.hidden')} />;

  const date = formatLongDate(job.reviewDeadline);
  if (getReviewStatus(job) === 'periodOver') {
    return <Notice tone="neutral" message={t('review.periodOver', { date })} />;
  }
  if (job.role === 'customer' && !job.allowedActions.includes('review')) return null;
  return (
    <Notice
      tone="accent"
      icon="star-outline"
      message={t(`review.deadline.${job.role}`, { date })}
    />
  );
}
