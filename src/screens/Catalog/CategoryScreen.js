import { useTranslation } from 'react-i18next';

import { ServiceList } from '../../components/Catalog/ServiceList';
import {
  Button,
  EmptyState,
  GradientCard,
  QueryView,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../../components/Common';
import { useCatalog } from '../../hooks/useCatalog';
import { useFormat } from '../../hooks/useFormat';
import { Routes } from '../../navigation/routeNames';
import { radii } from '../../theme/tokens';

function CategorySkeleton() {
  return (
    <>
      <SkeletonBlock height={106} radius={radii.sheet} />
      <Skeleton shape="rows" />
    </>
  );
}

export function CategoryScreen({ navigation, route }) {
  const { t } = useTranslation('catalog');
  const { localizeText } = useFormat();
  const catalogQuery = useCatalog();
  const category = catalogQuery.data?.categoriesById[route.params.categoryId];

  const footer = category && (
    <Button
      label={t('showProviders')}
      icon="map-outline"
      onPress={() => navigation.navigate(Routes.Search, { categoryId: category.id })}
    />
  );

  function renderCategory() {
    if (!category) {
      const browse = () => navigation.replace(Routes.Categories);
      return (
        <EmptyState
          artwork={['search']}
          title={t('common:error.notFoundTitle')}
          action={{ label: t('noMatches.browse'), onPress: browse }}
        />
      );
    }
    return (
      <>
        <GradientCard artwork={category.artwork} artworkSize={64}>
          <Text variant="title" color="onGradient" role="heading">
            {localizeText(category.name)}
          </Text>
          <Text variant="caption" color="onGradient">
            {t('chooseService')}
          </Text>
        </GradientCard>
        <ServiceList
          services={category.services}
          onSelect={({ id }) => navigation.navigate(Routes.Search, { serviceId: id })}
        />
      </>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('services')} />}
      footer={footer}
      onRefresh={catalogQuery.refetch}
    >
      <QueryView query={catalogQuery} skeleton={<CategorySkeleton />}>
        {renderCategory}
      </QueryView>
    </Screen>
  );
}
