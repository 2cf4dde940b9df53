import { useTranslation } from 'react-i18next';

import { Card, InfoRow, Notice, Section, Text } from '../../../components/Common';
import { PhotoStrip } from '../../../components/Photos/PhotoStrip';
import { AnswerList } from '../../../components/Requests/AnswerList';
import { useFormat } from '../../../hooks/useFormat';
import { formatAddress } from '../../../utils/placeName';
import { CoverageBanner } from '../CoverageBanner';
import { InvitedProviderNotice } from '../InvitedProviderNotice';

/** Builds the `answerDetails` that the server will return for `answers`. */
function describeAnswers(questions, answers) {
  return questions
    .filter(({ id }) => id in answers)
    .map(({ id, text, options, unit }) => ({
      questionId: id,
      questionText: text,
      value: answers[id],
      optionText: options.find((option) => option.id === answers[id])?.text,
      unit,
    }));
}

function StepSummary({ step, onRevise, children }) {
  const { t } = useTranslation('wizard');
  const action = { label: t('common:edit'), icon: 'pencil-outline', onPress: () => onRevise(step) };
  return (
    <Card role="group" aria-label={t(`steps.${step}`)}>
      <Section title={t(`steps.${step}`)} action={action}>
        {children}
      </Section>
    </Card>
  );
}

export function ReviewStep({ form, service, content, onRevise }) {
  const { t } = useTranslation('wizard');
  const { formatDateRange, formatPrice } = useFormat();
  const { answers, budgetTry, dateFrom, dateTo, isUrgent } = content;

  return (
    <>
      <Text variant="title" role="heading">
        {t('review.title')}
      </Text>
      <InvitedProviderNotice form={form} />
      <CoverageBanner control={form.control} />
      <StepSummary step="questions" onRevise={onRevise}>
        <AnswerList answers={describeAnswers(service.questions, answers)} />
      </StepSummary>
      <StepSummary step="description" onRevise={onRevise}>
        <Text>{content.description}</Text>
        <PhotoStrip urls={content.photoUrls} size={72} />
      </StepSummary>
      <StepSummary step="schedule" onRevise={onRevise}>
        <InfoRow icon="map-marker-outline" text={formatAddress(content)} />
        <InfoRow
          icon={isUrgent ? 'lightning-bolt' : 'calendar-outline'}
          text={isUrgent ? t('schedule.urgent') : formatDateRange(dateFrom, dateTo)}
        />
      </StepSummary>
      <StepSummary step="budget" onRevise={onRevise}>
        <InfoRow
          icon="wallet-outline"
          text={budgetTry ? formatPrice(budgetTry) : t('requests:details.noBudget')}
        />
      </StepSummary>
      <Notice tone="neutral" icon="shield-lock-outline" message={t('review.privacy')} />
    </>
  );
}
