import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ServiceList } from '../../components/Catalog/ServiceList';
import { ServiceMatches } from '../../components/Catalog/ServiceMatches';
import {
  OfflineNotice,
  QueryView,
  Screen,
  ScreenHeader,
  SearchField,
  Section,
} from '../../components/Common';
import { useCatalog } from '../../hooks/useCatalog';
import { Routes } from '../../navigation/routeNames';
import { pickBySlugs } from '../../utils/pickBySlugs';
import { MatchingCategories } from './MatchingCategories';

const FEATURED_SERVICE_SLUGS = [
  'home-cleaning',
  'leak-repair',
  'boiler-service',
  'home-moving',
  'interior-painting',
  'electrical-repair',
  'door-unlocking',
  'math-tutoring',
];

export function ServiceSearchScreen({ navigation }) {
  const { t } = useTranslation('catalog');
  const catalogQuery = useCatalog();
  const [typedText, setTypedText] = useState('');
  const searchText = typedText.trim();

  const openService = ({ id }) => navigation.navigate(Routes.Search, { serviceId: id });
  const openCategory = ({ id }) => navigation.navigate(Routes.Search, { categoryId: id });
  const browseCategories = () => navigation.navigate(Routes.Categories);

  const header = (
    <ScreenHeader>
      <SearchField
        autoFocus
        value={typedText}
        onChangeText={setTypedText}
        placeholder={t('searchPrompt')}
      />
    </ScreenHeader>
  );

  if (searchText) {
    return (
      <Screen header={header}>
        <OfflineNotice query={catalogQuery} />
        <MatchingCategories searchText={searchText} onSelect={openCategory} />
        <ServiceMatches
          searchText={searchText}
          onSelect={openService}
          onBrowse={browseCategories}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <QueryView query={catalogQuery} skeleton="rows">
        {({ categoriesById, servicesById }) => (
          <Section
            title={t('popularServices')}
            action={{ label: t('allCategories'), onPress: browseCategories }}
          >
            <ServiceList
              services={pickBySlugs(Object.values(servicesById), FEATURED_SERVICE_SLUGS)}
              categoriesById={categoriesById}
              onSelect={openService}
            />
          </Section>
        )}
      </QueryView>
    </Screen>
  );
}
