import { useTranslation } from 'react-i18next';

import { CategoryGrid } from '../../components/Catalog/CategoryGrid';
import { CategoryGridSkeleton } from '../../components/Catalog/CategoryGridSkeleton';
import { RecentChats } from '../../components/Chat/RecentChats';
import {
  IconButton,
  OfflineNotice,
  QueryView,
  Row,
  Screen,
  SearchField,
  Section,
  Stack,
} from '../../components/Common';
import { useCatalog } from '../../hooks/useCatalog';
import { useRefetchActiveQueries } from '../../hooks/useRefetchActiveQueries';
import { Routes } from '../../navigation/routeNames';
import { pickBySlugs } from '../../utils/pickBySlugs';
import { HomeHeader } from './HomeHeader';
import { QuoteBanner } from './QuoteBanner';

const FEATURED_CATEGORY_SLUGS = [
  'cleaning',
  'plumbing',
  'electrical',
  'moving',
  'lessons',
  'beauty',
  'fitness',
  'events',
];

export function HomeScreen({ navigation }) {
  const { t } = useTranslation('home');
  const refetchActiveQueries = useRefetchActiveQueries();
  const catalogQuery = useCatalog();

  return (
    <Screen header={<HomeHeader />} onRefresh={refetchActiveQueries}>
      <OfflineNotice query={catalogQuery} />
      <Row>
        <Stack grow>
          <SearchField
            placeholder={t('catalog:searchPrompt')}
            onPress={() => navigation.navigate(Routes.ServiceSearch)}
          />
        </Stack>
        <IconButton
          icon="map-outline"
          label={t('openMap')}
          shape="square"
          size="large"
          color="accent"
          onPress={() => navigation.navigate(Routes.Search)}
        />
      </Row>
      <QuoteBanner onPress={() => navigation.navigate(Routes.RequestWizard)} />
      <Section
        title={t('catalog:categories')}
        action={{
          label: t('common:seeAll'),
          onPress: () => navigation.navigate(Routes.Categories),
        }}
      >
        <QueryView query={catalogQuery} skeleton={<CategoryGridSkeleton rowCount={2} />} isCompact>
          {({ categories }) => (
            <CategoryGrid
              categories={pickBySlugs(categories, FEATURED_CATEGORY_SLUGS)}
              onSelect={({ id }) => navigation.navigate(Routes.Search, { categoryId: id })}
            />
          )}
        </QueryView>
      </Section>
      <RecentChats />
    </Screen>
  );
}
