import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section, Text } from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../utils/text';

const ENTRY_STYLES = {
  initial: { icon: 'handshake-outline', tone: 'accent', isCounted: true },
  approved: { icon: 'check', tone: 'success', isCounted: true },
  declined: { icon: 'close', tone: 'error' },
  replaced: { icon: 'swap-horizontal', tone: 'neutral' },
  lapsed: { icon: 'timer-sand-complete', tone: 'neutral' },
  paid: { icon: 'cash-check', tone: 'info', isCounted: true },
};
const UNCOUNTED_STYLE = { textDecorationLine: 'line-through' };

function listEntries(job) {
  const { initialPriceTry, paidPriceTry, priceChanges, createdAt } = job;
  return [
    { id: 'initial', state: 'initial', priceTry: initialPriceTry, createdAt },
    ...priceChanges.filter(({ state }) => state !== 'pending'),
    { id: 'paid', state: 'paid', priceTry: paidPriceTry },
  ].filter(({ priceTry }) => priceTry !== null);
}

/** Renders nothing while the first price is the only one. */
export function PriceHistory({ job }) {
  const { t } = useTranslation('jobs');
  const { formatDate, formatPrice } = useFormat();
  const entries = listEntries(job);
  if (entries.every(({ state }) => state === 'initial')) return null;

  return (
    <Section title={t('history.title')}>
      <RowGroup>
        {entries.map(({ id, state, priceTry, createdAt, reason }) => {
          const { icon, tone, isCounted } = ENTRY_STYLES[state];
          return (
            <ListRow
              key={id}
              icon={icon}
              tone={tone}
              title={t(`history.${state}`)}
              subtitle={joinDetails([createdAt && formatDate(createdAt), reason])}
              trailing={
                <Text
                  variant="bodyStrong"
                  color={isCounted ? 'text' : 'textSecondary'}
                  style={!isCounted && UNCOUNTED_STYLE}
                >
                  {formatPrice(priceTry)}
                </Text>
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
