import { useTranslation } from 'react-i18next';

import { Card, InfoRow, Section, Text } from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';

export function AcceptedTerms({ job: { durationText, quoteMessage } }) {
  const { t } = useTranslation('jobs');
  const { formatDuration } = useFormat();
  if (!durationText && !quoteMessage) return null;

  return (
    <Section title={t('terms.title')}>
      <Card>
        {Boolean(quoteMessage) && <Text>{quoteMessage}</Text>}
        {Boolean(durationText) && (
          <InfoRow
            icon="clock-outline"
            label={t('terms.duration')}
            text={formatDuration(durationText)}
          />
        )}
      </Card>
    </Section>
  );
}
