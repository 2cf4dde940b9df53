import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, RowGroup, Section, Text } from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';

const ENTRY_STYLES = {
  initial: { icon: 'handshake-outline', tone: 'accent', isCounted: true },
  approved: { icon: 'check', tone: 'success', isCounted: true },
  declined: { icon: 'close', tone: 'error' },
  replaced: { icon: 'swap-horizontal', tone: 'neutral' },
  lapsed: { icon: 'timer-sand-complete', tone: 'neutral' },
  paid: { icon: 'cash-check', tone: 'info', isCounted: true },
};

function listEntries(job) {
  const { initialPriceTry, paidPriceTry, priceChanges, createdAt } = job;
  return [
    { id: 'initial', state: 'initial', priceTry: initialPriceTry, createdAt },
    ...priceChanges.filter(({ state }) => state !== 'pending'),
    { id: 'paid', state: 'paid', priceTry: paidPriceTry },
  ].filter(({ priceTry }) => priceTry !== null);
}

function HistoryEntry({ entry: { state, priceTry, createdAt, reason } }) {
  const { t } = useTranslation('jobs');
  const { formatDate, formatPrice } = useFormat();
  const { icon, tone, isCounted } = ENTRY_STYLES[state];

  return (
    <View>
      <ListRow
        icon={icon}
        tone={tone}
        title={t(`history.${state}`)}
        subtitle={createdAt && formatDate(createdAt)}
        trailing={
          <Text
            variant="bodyStrong"
            color={isCounted ? 'text' : 'textSecondary'}
            style={!isCounted && styles.uncountedPrice}
          >
            {formatPrice(priceTry)}
          </Text>
        }
      />
      {Boolean(reason) && (
        <Text variant="caption" color="textSecondary" style={styles.reason}>
          {reason}
        </Text>
      )}
    </View>
  );
}

/** Renders nothing while the initial price is the only one. */
export function PriceHistory({ job }) {
  const { t } = useTranslation('jobs');
  const entries = listEntries(job);
  if (entries.every(({ state }) => state === 'initial')) return null;

  return (
    <Section title={t('history.title')}>
      <RowGroup>
        {entries.map((entry) => (
          <HistoryEntry key={entry.id} entry={entry} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  uncountedPrice: { textDecorationLine: 'line-through' },
  reason: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
