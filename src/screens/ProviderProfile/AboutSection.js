import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Divider, InfoRow, Section, Text } from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';
import { toCalendarDate } from '../../utils/dates';

// A longer bio starts collapsed, so that the reviews need less scrolling.
const MAX_EXPANDED_BIO_LENGTH = 400;
const COLLAPSED_LINE_COUNT = 6;

export function AboutSection({ provider }) {
  const { t } = useTranslation('providerProfile');
  const { formatPercent } = useFormat();
  const { bio, experienceYears, verified, cancellationRate, createdAt } = provider;
  const [year] = toCalendarDate(createdAt).split('-');

  return (
    <Section title={t('about')}>
      <Card>
        {bio !== '' && (
          <>
            <Bio text={bio} />
            <Divider />
          </>
        )}
        {experienceYears > 0 && (
          <InfoRow icon="medal-outline" text={t('experience', { count: experienceYears })} />
        )}
        {verified && <InfoRow icon="check-decagram-outline" text={t('verifiedExplanation')} />}
        {cancellationRate !== null && (
          <InfoRow
            icon="calendar-remove-outline"
            text={t('cancellationRate', { rate: formatPercent(cancellationRate) })}
          />
        )}
        <InfoRow icon="calendar-account-outline" text={t('memberSince', { year })} />
      </Card>
    </Section>
  );
}

function Bio({ text }) {
  const { t } = useTranslation('providerProfile');
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded || text.length <= MAX_EXPANDED_BIO_LENGTH) return <Text>{text}</Text>;

  return (
    <>
      <Text numberOfLines={COLLAPSED_LINE_COUNT}>{text}</Text>
      <Button
        variant="text"
        size="small"
        label={t('readMore')}
        onPress={() => setIsExpanded(true)}
      />
    </>
  );
}
