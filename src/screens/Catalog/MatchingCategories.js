import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components/Common';
import { useCatalog, useServiceMatches } from '../../hooks/useCatalog';
import { useFormat } from '../../hooks/useFormat';

const MAX_CATEGORY_COUNT = 3;

/** The categories of the best matches, for a customer who wants a trade and not one service. */
export function MatchingCategories({ searchText, onSelect }) {
  const { t } = useTranslation('catalog');
  const { localizeText } = useFormat();
  const { data: catalog } = useCatalog();
  const { data: services = [] } = useServiceMatches(searchText);

  const categories = [...new Set(services.map((service) => service.categoryId))]
    .map((categoryId) => catalog?.categoriesById[categoryId])
    .filter(Boolean)
    .slice(0, MAX_CATEGORY_COUNT);
  if (categories.length === 0) return null;

  return (
    <ChipRow isInsideGutter>
      {categories.map((category) => (
        <Chip
          key={category.id}
          label={t('wholeCategory', { category: localizeText(category.name) })}
          icon="map-outline"
          iconColor="accent"
          onPress={() => onSelect(category)}
        />
      ))}
    </ChipRow>
  );
}
