import { useTranslation } from 'react-i18next';

import { Card, Divider, InfoRow, Section, Text } from '../../components/Common';
import { toCalendarDate } from '../../utils/dates';

export function AboutSection({ provider: { bio, experienceYears, verified, createdAt } }) {
  const { t } = useTranslation('providerProfile');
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
        <InfoRow icon="calendar-account-outline" text={t('memberSince', { year })} />
      </Card>
    </Section>
  );
}
