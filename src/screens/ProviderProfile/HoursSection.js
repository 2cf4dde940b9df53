import { useTranslation } from 'react-i18next';

import { Card, Row, Section, Text } from '../../components/Common';
import { useOpeningLabel } from '../../hooks/useOpeningLabel';
import { useWeeklyHoursRows } from '../../hooks/useWeeklyHoursRows';

export function HoursSection({ provider: { availableNow, weeklyHours, openingStatus } }) {
  const { t } = useTranslation('providerProfile');
  const formatOpeningLabel = useOpeningLabel();
  const rows = useWeeklyHoursRows(weeklyHours);
  if (!openingStatus) return null;
  // "Opens on Monday" would contradict the provider's own "Available now".
  const subtitle = availableNow && !openingStatus.isOpen ? null : formatOpeningLabel(openingStatus);

  return (
    <Section title={t('hours')} subtitle={subtitle}>
      <Card gap="sm">
        {rows.map(({ days, times, isOpen }) => (
          <Row key={days} justify="between" accessible>
            <Text color="textSecondary">{days}</Text>
            <Text variant={isOpen ? 'bodyStrong' : 'body'} color={isOpen ? 'text' : 'placeholder'}>
              {times}
            </Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
