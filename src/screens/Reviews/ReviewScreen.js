import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Avatar,
  EmptyState,
  Notice,
  QueryView,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonBlock,
  Stack,
  Text,
} from '../../components/Common';
import {
  buildTextSchema,
  FormFooter,
  TextField,
  useApiForm,
  useDiscardGuard,
} from '../../components/Form';
import { getReviewStatus } from '../../components/Jobs/getReviewStatus';
import { useSnackbar } from '../../context/FeedbackContext';
import { useFormat } from '../../hooks/useFormat';
import { useJob } from '../../hooks/useJobs';
import { useCreateReview } from '../../hooks/useReviews';
import { Routes } from '../../navigation/routeNames';
import constraints from '../../services/api/constraints.json';
import { radii } from '../../theme/tokens';
import { joinDetails } from '../../utils/text';
import { StarsField } from './StarsField';

const AVATAR_SIZE = 88;

const { stars: starConstraints, text: textConstraints } = constraints.ReviewInput;
const reviewSchema = z.object({
  stars: z.number().min(starConstraints.minimum, { error: 'reviews:form.starsRequired' }),
  text: buildTextSchema(textConstraints, { isOptional: true }),
});

function getRefusalReason(job) {
  if (job.role !== 'customer') return 'notCustomer';
  const reviewStatus = getReviewStatus(job);
  return reviewStatus === 'awaited' ? 'providerDeleted' : reviewStatus;
}

function ReviewSkeleton() {
  return (
    <Skeleton>
      <Stack align="center">
        <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.pill} />
        <SkeletonBlock width="75%" height={20} />
        <SkeletonBlock width="40%" />
      </Stack>
      <SkeletonBlock height={100} radius={radii.card} />
      <SkeletonBlock height={150} radius={radii.card} />
    </Skeleton>
  );
}

function ReviewFields({ job, control }) {
  const { t } = useTranslation('reviews');
  const { formatDate, formatDisplayName, localizeText } = useFormat();

  return (
    <>
      <Stack gap="sm" align="center">
        <Avatar user={job.provider} size={AVATAR_SIZE} />
        <Text variant="title" role="heading" align="center">
          {t('form.question', { name: formatDisplayName(job.provider) })}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {joinDetails([localizeText(job.service.name), formatDate(job.completedAt)])}
        </Text>
      </Stack>
      <StarsField control={control} name="stars" />
      <TextField
        control={control}
        name="text"
        label={t('form.textLabel')}
        placeholder={t('form.textPlaceholder')}
        isOptional
        multiline
        maxLength={textConstraints.maxLength}
      />
      <Notice tone="accent" icon="shield-check-outline" message={t('form.publicNotice')} />
    </>
  );
}

export function ReviewScreen({ navigation, route }) {
  const { jobId } = route.params;
  const { t } = useTranslation('reviews');
  const showSnackbar = useSnackbar();
  const query = useJob(jobId);
  const createReview = useCreateReview();
  const openJob = () => navigation.popTo(Routes.JobDetail, { jobId });
  const form = useApiForm({
    schema: reviewSchema,
    defaultValues: { stars: 0, text: '' },
    onSubmit: async (values) => {
      await createReview.mutateAsync({ jobId, ...values });
      openJob();
      showSnackbar(t('form.done'));
    },
  });
  // After a success, the form stays in view while the screen slides out.
  const hasForm =
    query.data && (query.data.allowedActions.includes('review') || createReview.isSuccess);
  useDiscardGuard(form, { isEnabled: Boolean(hasForm) });

  return (
    <Screen
      header={<ScreenHeader title={t('form.title')} />}
      footer={hasForm && <FormFooter form={form} submitLabel={t('form.submit')} />}
    >
      <QueryView query={query} skeleton={<ReviewSkeleton />}>
        {(job) =>
          hasForm ? (
            <ReviewFields job={job} control={form.control} />
          ) : (
            <EmptyState
              artwork={['star', 'hourglass', 'clipboard']}
              title={t('refusal.title')}
              message={t(`refusal.${getRefusalReason(job)}`)}
              action={{ label: t('refusal.openJob'), onPress: openJob }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
