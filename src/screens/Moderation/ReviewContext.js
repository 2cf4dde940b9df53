import { useTranslation } from 'react-i18next';

import { Card, InfoRow, Section } from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../utils/text';
import { TARGET_ICONS } from './moderationIcons';

/** The job behind a reported review or reply, and the other party's text. */
export function ReviewContext({ moderationCase: { review, targetType } }) {
  const { t } = useTranslation('moderation');
  const { formatDateTime, formatDisplayName, localizeText } = useFormat();
  const isReview = targetType === 'review';

  return (
    <Section title={t('case.jobTitle')} subtitle={localizeText(review.service.name)}>
      <Card>
        <InfoRow
          icon="account-outline"
          label={t(isReview ? 'roles.provider' : 'roles.customer')}
          text={formatDisplayName(isReview ? review.provider : review.customer)}
        />
        <InfoRow
          icon="handshake-outline"
          label={t(review.isDirectHire ? 'case.hiredDirectly' : 'case.hiredByQuote')}
          text={formatDateTime(review.hiredAt)}
        />
        <InfoRow
          icon="check-circle-outline"
          label={t('case.completed')}
          text={formatDateTime(review.completedAt)}
        />
        {!isReview && (
          <InfoRow
            icon={TARGET_ICONS.review}
            label={t('targetTypes.review')}
            text={joinDetails([t('common:rating.stars', { count: review.stars }), review.text])}
          />
        )}
        {isReview && review.replyText !== null && (
          <InfoRow
            icon={TARGET_ICONS.reply}
            label={t('targetTypes.reply')}
            text={review.replyText}
          />
        )}
      </Card>
    </Section>
  );
}
