import { useTranslation } from 'react-i18next';

import { Card, Divider, InfoRow, Section, Text } from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';
import { toCalendarDate } from '../../utils/dates';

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
            <Text>{bio}</Text>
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
