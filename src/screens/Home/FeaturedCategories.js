import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CategoryGrid } from '../../components/Catalog/CategoryGrid';
import { CategoryGridSkeleton } from '../../components/Catalog/CategoryGridSkeleton';
import { QueryView, Section } from '../../components/Common';
import { Routes } from '../../navigation/routeNames';
import { pickBySlugs } from '../../utils/pickBySlugs';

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

export function FeaturedCategories({ catalogQuery }) {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();

  return (
    <Section
      title={t('categories')}
      action={{
        label: t('common:seeAll'),
        onPress: () => navigation.navigate(Routes.Categories),
      }}
    >
      <QueryView
        query={catalogQuery}
        skeleton={<CategoryGridSkeleton rowCount={2} hasHeading={false} />}
        isCompact
      >
        {({ categories }) => (
          <CategoryGrid
            categories={pickBySlugs(categories, FEATURED_CATEGORY_SLUGS)}
            onSelect={({ id }) => navigation.navigate(Routes.Search, { categoryId: id })}
          />
        )}
      </QueryView>
    </Section>
  );
}
