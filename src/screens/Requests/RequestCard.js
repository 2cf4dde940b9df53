import { useTranslation } from 'react-i18next';

import { Card, Divider, Icon, Row, Stack, Tag, Text } from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';
import { RequestHeading } from './RequestHeading';

function QuoteCount({ quoteRequest: { state, quoteCount, unviewedQuoteCount } }) {
  const { t } = useTranslation('requests');

  if (quoteCount === 0) {
    const isOpen = state === 'open';
    return (
      <Row grow>
        <Icon name={isOpen ? 'timer-sand' : 'tag-off-outline'} size={18} color="placeholder" />
        <Text variant="label" color="textSecondary">
          {t(isOpen ? 'list.waiting' : 'list.noQuotes')}
        </Text>
      </Row>
    );
  }
  return (
    <Row grow wrap>
      <Icon name="tag-multiple-outline" size={18} color="accent" />
      <Text variant="label">{t('quoteCount', { count: quoteCount })}</Text>
      {unviewedQuoteCount > 0 && (
        <Tag label={t('list.newQuotes', { count: unviewedQuoteCount })} tone="accent" hasDot />
      )}
    </Row>
  );
}

export function RequestCard({ quoteRequest, onPress }) {
  const { t } = useTranslation('requests');
  const { formatPrice, formatRelativeTime } = useFormat();
  const { description, lowestPriceTry, createdAt } = quoteRequest;

  return (
    <Card onPress={onPress}>
      <RequestHeading quoteRequest={quoteRequest} />
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {description}
      </Text>
      <Divider />
      <Row>
        <QuoteCount quoteRequest={quoteRequest} />
        {lowestPriceTry ? (
          <Stack gap="none" align="end">
            <Text variant="tiny" color="textSecondary">
              {t('list.lowestPrice')}
            </Text>
            <Text variant="heading">{formatPrice(lowestPriceTry)}</Text>
          </Stack>
        ) : (
          <Text variant="caption" color="textSecondary">
            {formatRelativeTime(createdAt)}
          </Text>
        )}
      </Row>
    </Card>
  );
}
