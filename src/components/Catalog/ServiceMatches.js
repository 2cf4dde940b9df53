import { useTranslation } from 'react-i18next';

import { useCatalog, useServiceMatches } from '../../hooks/useCatalog';
import { EmptyState, QueryView } from '../Common';
import { ServiceList } from './ServiceList';

const MAX_MATCH_COUNT = 20;

/** The services that match `searchText`. Also accepts the props of ServiceList. */
export function ServiceMatches({ searchText, onBrowse, ...listProps }) {
  const { t } = useTranslation('catalog');
  const query = useServiceMatches(searchText);
  const { data: catalog } = useCatalog();

  return (
    <QueryView query={query} skeleton="rows" isCompact>
      {(services) =>
        services.length > 0 ? (
          <ServiceList
            services={services.slice(0, MAX_MATCH_COUNT)}
            categoriesById={catalog?.categoriesById}
            {...listProps}
          />
        ) : (
          <EmptyState
            isCompact
            artwork={['search']}
            title={t('noMatches.title')}
            message={t('noMatches.message')}
            action={{ label: t('noMatches.browse'), onPress: onBrowse }}
          />
        )
      }
    </QueryView>
  );
}
