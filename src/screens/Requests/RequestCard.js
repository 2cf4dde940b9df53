import { useTranslation } from 'react-i18next';

import { Card, Divider, Icon, Row, Tag, Text } from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';
import { RequestHeading } from './RequestHeading';

export function RequestCard({ quoteRequest, onPress }) {
  const { t } = useTranslation('requests');
  const { formatPrice, formatRelativeTime } = useFormat();
  const { state, quoteCount, unviewedQuoteCount, lowestPriceTry } = quoteRequest;
  const noQuotesText = t(state === 'open' ? 'list.waiting' : 'list.noQuotes');

  return (
    <Card onPress={onPress}>
      <RequestHeading quoteRequest={quoteRequest} />
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {quoteRequest.description}
      </Text>
      <Divider />
      <Row justify="between" wrap>
        <Row>
          <Icon
            name={quoteCount > 0 ? 'tag-multiple-outline' : 'timer-sand'}
            size={18}
            color={quoteCount > 0 ? 'accent' : 'placeholder'}
          />
          <Text variant="label" color={quoteCount > 0 ? 'text' : 'textSecondary'}>
            {quoteCount > 0 ? t('quoteCount', { count: quoteCount }) : noQuotesText}
          </Text>
          {unviewedQuoteCount > 0 && (
            <Tag label={t('list.newQuotes', { count: unviewedQuoteCount })} tone="accent" hasDot />
          )}
        </Row>
        {lowestPriceTry ? (
          <Row gap="xs" align="baseline">
            <Text variant="tiny" color="textSecondary">
              {t('list.lowestPrice')}
            </Text>
            <Text variant="heading">{formatPrice(lowestPriceTry)}</Text>
          </Row>
        ) : (
          <Text variant="caption" color="textSecondary">
            {formatRelativeTime(quoteRequest.createdAt)}
          </Text>
        )}
      </Row>
    </Card>
  );
}
