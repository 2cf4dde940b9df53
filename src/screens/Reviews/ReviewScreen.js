import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Avatar,
  EmptyState,
  Notice,
  QueryView,
  Screen,
  ScreenHeader,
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
import { useSnackbar } from '../../context/FeedbackContext';
import { useFormat } from '../../hooks/useFormat';
import { useJob } from '../../hooks/useJobs';
import { useCreateReview } from '../../hooks/useReviews';
import { Routes } from '../../navigation/routeNames';
import constraints from '../../services/api/constraints.json';
import { joinDetails } from '../../utils/text';
import { StarsField } from './StarsField';

const { stars: starConstraints, text: textConstraints } = constraints.ReviewInput;
const reviewSchema = z.object({
  stars: z.number().min(starConstraints.minimum, { error: 'reviews:form.starsRequired' }),
  text: buildTextSchema(textConstraints, { isOptional: true }),
});

function getRefusalReason(job) {
  if (job.role !== 'customer') return 'notCustomer';
  if (job.state !== 'completed') return 'notCompleted';
  if (job.review || job.isReviewHidden) return 'alreadyReviewed';
  return new Date(job.reviewDeadline) < new Date() ? 'periodOver' : 'providerDeleted';
}

function ReviewFields({ job, control }) {
  const { t } = useTranslation('reviews');
  const { formatDate, formatDisplayName, localizeText } = useFormat();

  return (
    <>
      <Stack gap="sm" align="center">
        <Avatar user={job.provider} size={88} />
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
      <QueryView query={query}>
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
