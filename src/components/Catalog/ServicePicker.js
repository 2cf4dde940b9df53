import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCatalog } from '../../hooks/useCatalog';
import { useFormat } from '../../hooks/useFormat';
import { OptionCard, QueryView, SearchField, Section, Stack, useScrollIntoView } from '../Common';
import { CategoryGridSkeleton } from './CategoryGridSkeleton';
import { CategoryGroups } from './CategoryGroups';
import { ServiceList } from './ServiceList';
import { ServiceMatches } from './ServiceMatches';

/**
 * Finds a service by typing or by category. Put it in a Screen or Sheet that scrolls.
 *
 * @param {object} props
 * @param {string[]} [props.selectedIds]
 * @param {(service: object) => void} props.onSelect Also called for a selected service.
 * @param {(category: object) => void} [props.onSelectCategory] Offers a whole category too.
 * @param {boolean} [props.isMultiple] Checkboxes, and the number selected on each category.
 * @param {string} [props.initialCategoryId] The category that is open at first.
 */
export function ServicePicker({
  selectedIds = [],
  onSelect,
  onSelectCategory,
  isMultiple = false,
  initialCategoryId = null,
}) {
  const { t } = useTranslation('catalog');
  const { localizeText } = useFormat();
  const catalogQuery = useCatalog();
  const { viewRef, scrollIntoView } = useScrollIntoView();
  const [searchText, setSearchText] = useState('');
  const [categoryId, setCategoryId] = useState(initialCategoryId);
  const listProps = { selectedIds, isMultiple, onSelect };

  function showAllCategories() {
    setSearchText('');
    setCategoryId(null);
  }

  function openCategory(category) {
    setCategoryId(category.id);
    scrollIntoView();
  }

  const countSelected = (category) =>
    category.services.filter((service) => selectedIds.includes(service.id)).length;

  function renderCatalog({ groups, categoriesById }) {
    const category = categoriesById[categoryId];
    if (!category) {
      return (
        <CategoryGroups groups={groups} onSelect={openCategory} getBadgeCount={countSelected} />
      );
    }
    return (
      <Section
        title={localizeText(category.name)}
        action={{ label: t('allCategories'), icon: 'arrow-left', onPress: showAllCategories }}
      >
        {onSelectCategory && (
          <OptionCard
            artwork={category.artwork}
            title={t('wholeCategory', { category: localizeText(category.name) })}
            isSelected={selectedIds.includes(category.id)}
            onPress={() => onSelectCategory(category)}
          />
        )}
        <ServiceList services={category.services} {...listProps} />
      </Section>
    );
  }

  return (
    <View ref={viewRef} collapsable={false}>
      <Stack gap="lg">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('searchServices')}
        />
        {searchText.trim() ? (
          <ServiceMatches
            searchText={searchText.trim()}
            onBrowse={showAllCategories}
            {...listProps}
          />
        ) : (
          <QueryView query={catalogQuery} skeleton={<CategoryGridSkeleton />} isCompact>
            {renderCatalog}
          </QueryView>
        )}
      </Stack>
    </View>
  );
}
