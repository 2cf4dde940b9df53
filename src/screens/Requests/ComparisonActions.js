import { useTranslation } from 'react-i18next';

import { Button, Row, Stack, Text } from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';

/** An Accept button under each column of the ComparisonTable. */
export function ComparisonActions({ quotes, decisions }) {
  const { t } = useTranslation('requests');
  const { formatDisplayName } = useFormat();

  return (
    <Row align="start">
      {quotes.map((quote) => (
        <Stack key={quote.id} gap="xs" grow>
          <Text variant="tinyStrong" color="textSecondary" align="center" numberOfLines={1}>
            {formatDisplayName(quote.provider)}
          </Text>
          <Button
            label={t('accept.action')}
            aria-label={t('compare.accept', { name: formatDisplayName(quote.provider) })}
            size="small"
            isBusy={decisions.acceptingId === quote.id}
            disabled={decisions.isPending}
            onPress={() => decisions.confirmAccept(quote)}
          />
        </Stack>
      ))}
    </Row>
  );
}
