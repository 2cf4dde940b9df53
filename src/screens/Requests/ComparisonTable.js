import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Card,
  RatingLabel,
  Row,
  Stack,
  Text,
  Touchable,
  VerifiedBadge,
} from '../../components/Common';
import { useStyles } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { Routes } from '../../navigation/routeNames';
import { QuoteLabels } from './QuoteLabels';

const MESSAGE_LINE_COUNT = 10;

function ProviderCell({ provider }) {
  const navigation = useNavigation();
  const { formatDisplayName } = useFormat();
  const styles = useStyles(createStyles);
  return (
    <Touchable
      style={styles.fullWidth}
      onPress={() => navigation.navigate(Routes.ProviderProfile, { providerId: provider.id })}
    >
      <Stack gap="xs" align="center">
        <View>
          <Avatar user={provider} size={52} />
          {provider.verified && (
            <View style={styles.badge}>
              <VerifiedBadge />
            </View>
          )}
        </View>
        <Text variant="label" align="center" numberOfLines={2} style={styles.fullWidth}>
          {formatDisplayName(provider)}
        </Text>
      </Stack>
    </Touchable>
  );
}

function Value(props) {
  const styles = useStyles(createStyles);
  return <Text variant="label" align="center" style={styles.fullWidth} {...props} />;
}

/** Returns the rows by name. A row renders one quote's cell, or a falsy value if it has none. */
function useComparisonRows() {
  const { t } = useTranslation('requests');
  const { formatDistance, formatDuration, formatNumber, formatPercent, formatPrice } = useFormat();
  const renderLabel = ({ labels }, name) =>
    labels.includes(name) && <QuoteLabels labels={[name]} />;

  return {
    price: (quote) => (
      <>
        <Value variant="heading" numberOfLines={1} adjustsFontSizeToFit>
          {formatPrice(quote.priceTry)}
        </Value>
        {quote.priceType && (
          <Value variant="tiny" color="textSecondary">
            {t(`pricing:priceTypes.${quote.priceType}`)}
          </Value>
        )}
        {renderLabel(quote, 'lowestPrice')}
      </>
    ),
    rating: (quote) => (
      <>
        <RatingLabel
          ratingAvg={quote.provider.ratingAvg}
          ratingCount={quote.provider.ratingCount}
        />
        {renderLabel(quote, 'topRated')}
      </>
    ),
    materials: ({ includesMaterials }) =>
      includesMaterials !== null && (
        <Value color={includesMaterials ? 'success' : 'textSecondary'}>
          {t(includesMaterials ? 'compare.included' : 'compare.excluded')}
        </Value>
      ),
    duration: ({ durationText }) => <Value>{formatDuration(durationText)}</Value>,
    distance: (quote) =>
      quote.distanceKm !== null && (
        <>
          <Value>{formatDistance(quote.distanceKm)}</Value>
          {renderLabel(quote, 'nearest')}
        </>
      ),
    jobs: ({ completedJobCount }) => <Value>{formatNumber(completedJobCount)}</Value>,
    priceAdherence: ({ priceAdherenceRate }) =>
      priceAdherenceRate !== null && <Value>{formatPercent(priceAdherenceRate)}</Value>,
    message: ({ message }) =>
      message && (
        <Value variant="tiny" numberOfLines={MESSAGE_LINE_COUNT}>
          {message}
        </Value>
      ),
  };
}

/** One column for each quote. A row that is empty for every quote is left out. */
export function ComparisonTable({ quotes }) {
  const { t } = useTranslation('requests');
  const styles = useStyles(createStyles);
  const rows = Object.entries(useComparisonRows()).filter(([, render]) => quotes.some(render));

  const renderCells = (renderCell) => (
    <Row role="row" gap="none" align="stretch">
      {quotes.map((quote, index) => (
        <View key={quote.id} role="cell" style={[styles.cell, index > 0 && styles.separated]}>
          {renderCell(quote) || <Value color="placeholder">–</Value>}
        </View>
      ))}
    </Row>
  );

  return (
    <Card role="table" padding="none" gap="none">
      {renderCells(({ provider }) => (
        <ProviderCell provider={provider} />
      ))}
      {rows.map(([name, renderCell]) => (
        <View key={name} role="rowgroup" aria-label={t(`compare.rows.${name}`)}>
          <Text variant="tinyStrong" color="textSecondary" align="center" style={styles.rowTitle}>
            {t(`compare.rows.${name}`)}
          </Text>
          {renderCells(renderCell)}
        </View>
      ))}
    </Card>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  fullWidth: { alignSelf: 'stretch' },
  rowTitle: { paddingVertical: spacing.xs, backgroundColor: colors.muted },
  cell: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  separated: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
