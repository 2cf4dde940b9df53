import { useTranslation } from 'react-i18next';

import { Artwork, Card, Row, Section, Stack, Text, TitleBlock } from '../../components/Common';
import { RequestDetails } from '../../components/Requests/RequestDetails';
import { useFormat } from '../../hooks/useFormat';
import { SuggestedProviders } from './SuggestedProviders';

function WaitingCard({ quoteRequest: { expiresAt, invitedProvider } }) {
  const { t } = useTranslation('requests');
  const { formatDate, formatDisplayName } = useFormat();
  const invitedNote =
    invitedProvider && t('detail.invited', { name: formatDisplayName(invitedProvider) });

  return (
    <Card tone="accent">
      <Row gap="md">
        <Artwork name="hourglass" size={48} />
        <TitleBlock
          title={t('detail.waitingTitle')}
          subtitle={[invitedNote, t('detail.waitingMessage')].filter(Boolean).join(' ')}
          variant="heading"
        />
      </Row>
      <Text variant="label" color="accent">
        {t('detail.openUntil', { date: formatDate(expiresAt) })}
      </Text>
    </Card>
  );
}

export function NoQuotesYet({ quoteRequest }) {
  const { t } = useTranslation('requests');
  const hasSuggestions = quoteRequest.followUp === 'suggestProviders';

  return (
    <Stack gap="xl">
      {hasSuggestions && <SuggestedProviders quoteRequest={quoteRequest} />}
      {!hasSuggestions && quoteRequest.state === 'open' && (
        <WaitingCard quoteRequest={quoteRequest} />
      )}
      <Section title={t('details.title')}>
        <RequestDetails quoteRequest={quoteRequest} />
      </Section>
    </Stack>
  );
}
