import { useTranslation } from 'react-i18next';

import { CategoryGridSkeleton } from '../../components/Catalog/CategoryGridSkeleton';
import { CategoryGroups } from '../../components/Catalog/CategoryGroups';
import { IconButton, QueryView, Screen, ScreenHeader } from '../../components/Common';
import { useCatalog } from '../../hooks/useCatalog';
import { Routes } from '../../navigation/routeNames';

export function CategoriesScreen({ navigation }) {
  const { t } = useTranslation('catalog');
  const catalogQuery = useCatalog();
  const openCategory = ({ id }) => navigation.navigate(Routes.Category, { categoryId: id });

  const searchButton = (
    <IconButton
      icon="magnify"
      label={t('searchServices')}
      onPress={() => navigation.navigate(Routes.ServiceSearch)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('categories')} actions={searchButton} />}
      onRefresh={catalogQuery.refetch}
    >
      <QueryView query={catalogQuery} skeleton={<CategoryGridSkeleton rowCount={6} />}>
        {({ groups }) => <CategoryGroups groups={groups} onSelect={openCategory} />}
      </QueryView>
    </Screen>
  );
}
