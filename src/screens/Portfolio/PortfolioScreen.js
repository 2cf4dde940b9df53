import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  EmptyState,
  Icon,
  Notice,
  QueryView,
  Row,
  Screen,
  ScreenHeader,
  Stack,
  Text,
} from '../../components/Common';
import { PortfolioCover } from '../../components/Portfolio/PortfolioCover';
import { PortfolioStatusTag } from '../../components/Portfolio/PortfolioStatusTag';
import { useOwnPortfolio } from '../../hooks/usePortfolio';
import { Routes } from '../../navigation/routeNames';
import { radii } from '../../theme/tokens';

export function PortfolioScreen({ navigation }) {
  const { t } = useTranslation('portfolio');
  const query = useOwnPortfolio();
  const { items = [], maxItemCount } = query.data ?? {};
  const addAction = { label: t('add'), onPress: () => navigation.navigate(Routes.PortfolioItem) };

  const footer =
    items.length >= maxItemCount ? (
      <Notice message={t('full', { limit: maxItemCount })} />
    ) : (
      <Button icon="plus" {...addAction} />
    );

  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      footer={items.length > 0 && footer}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton="cards">
        {() =>
          items.length === 0 ? (
            <EmptyState
              artwork={['frame', 'medal', 'photo']}
              title={t('empty.title')}
              message={t('empty.message')}
              action={addAction}
            />
          ) : (
            <Stack>
              {items.map((item) => (
                <ItemCard
                  key={item.id}
                  item={item}
                  onPress={() => navigation.navigate(Routes.PortfolioItem, { itemId: item.id })}
                />
              ))}
            </Stack>
          )
        }
      </QueryView>
    </Screen>
  );
}

function ItemCard({ item, onPress }) {
  const { t } = useTranslation('portfolio');
  const photoCount = item.photoUrls.length;

  return (
    <Card padding="md" onPress={onPress}>
      <Row gap="md">
        <PortfolioCover item={item} artworkSize={44} style={styles.cover} />
        <Stack gap="xs" align="start" grow>
          <Text variant="bodyStrong" numberOfLines={2}>
            {item.title}
          </Text>
          {photoCount > 0 && (
            <Text variant="caption" color="textSecondary">
              {t('photoCount', { count: photoCount })}
            </Text>
          )}
          <PortfolioStatusTag item={item} />
        </Stack>
        <Icon name="chevron-right" color="placeholder" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { width: 76, height: 76, borderRadius: radii.control },
});
