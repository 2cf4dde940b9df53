import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { Routes } from '../../navigation/routeNames';
import { formatDistrictName } from '../../utils/placeName';
import { joinDetails } from '../../utils/text';
import { ArtworkTile, Avatar, Card, Divider, Row, Stars, Tag, Text, TitleBlock } from '../Common';
import { getCounterpart } from './getCounterpart';
import { JobStateTag } from './JobStateTag';

function JobTags({ job }) {
  const { t } = useTranslation('jobs');
  const { formatDateTime } = useFormat();

  return (
    <Row wrap gap="xs">
      <JobStateTag state={job.state} />
      {job.state === 'active' && job.appointmentAt && (
        <Tag label={formatDateTime(job.appointmentAt)} icon="calendar-outline" tone="accent" />
      )}
      {job.hasPendingPriceChange && (
        <Tag label={t('card.priceChangePending')} icon="cash-edit" tone="warning" />
      )}
      {job.allowedActions.includes('review') && (
        <Tag label={t('card.reviewAwaited')} icon="star-outline" tone="warning" />
      )}
      {job.review && <Stars value={job.review.stars} />}
    </Row>
  );
}

export function JobCard({ job }) {
  const { t } = useTranslation('jobs');
  const navigation = useNavigation();
  const { formatDate, formatDisplayName, formatPrice, localizeText } = useFormat();
  const counterpart = getCounterpart(job);
  const priceTry = job.paidPriceTry ?? job.agreedPriceTry;
  const date = formatDate(job.completedAt ?? job.createdAt);

  return (
    <Card onPress={() => navigation.navigate(Routes.JobDetail, { jobId: job.id })}>
      <Row gap="md">
        <ArtworkTile name={job.service.artwork} size={48} />
        <TitleBlock
          variant="bodyStrong"
          title={localizeText(job.service.name)}
          subtitle={joinDetails([
            job.district && formatDistrictName(job),
            job.completedAt ? date : t('detail.hiredOn', { date }),
          ])}
        />
      </Row>
      <JobTags job={job} />
      <Divider />
      <Row>
        <Avatar user={counterpart} size={28} />
        <Text variant="label" numberOfLines={1} grow>
          {formatDisplayName(counterpart)}
        </Text>
        {priceTry !== null && (
          <Text variant="heading" color={job.state === 'cancelled' ? 'textSecondary' : 'text'}>
            {formatPrice(priceTry)}
          </Text>
        )}
      </Row>
    </Card>
  );
}
