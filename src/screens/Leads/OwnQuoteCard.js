import { useTranslation } from 'react-i18next';

import { Card, Notice, Row, Stack, Tag, Text } from '../../components/Common';
import { MaterialsTag } from '../../components/Pricing/MaterialsTag';
import { useFormat } from '../../hooks/useFormat';
import { getQuoteStatus } from './quoteStatus';

/** The provider's quote and what became of it. */
export function OwnQuoteCard({ quote }) {
  const { t } = useTranslation('leads');
  const { formatDateTime, formatDuration, formatPrice } = useFormat();
  const { name, tone, icon } = getQuoteStatus(quote);
  const viewedAt = quote.viewedAt && formatDateTime(quote.viewedAt);

  return (
    <Card>
      <Stack gap="none" accessible>
        <Text variant="caption" color="textSecondary">
          {t('yourQuote')}
        </Text>
        <Text variant="display">{formatPrice(quote.priceTry)}</Text>
      </Stack>
      <Row wrap gap="xs">
        <Tag label={formatDuration(quote.durationText)} icon="clock-outline" />
        {quote.priceType && <Tag label={t(`pricing:priceTypes.${quote.priceType}`)} />}
        <MaterialsTag includesMaterials={quote.includesMaterials} />
      </Row>
      {Boolean(quote.message) && <Text>{quote.message}</Text>}
      <Notice
        tone={tone}
        icon={icon}
        title={t(`quoteStatus.${name}.title`)}
        message={t(`quoteStatus.${name}.message`, { viewedAt })}
      />
    </Card>
  );
}
