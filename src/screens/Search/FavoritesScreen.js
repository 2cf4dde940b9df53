import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, Screen, ScreenHeader } from '../../components/Common';
import { renderProviderCard } from '../../components/Search/ProviderCard';
import { useSearchCenter } from '../../context/SearchCenterContext';
import { useFavorites } from '../../hooks/useFavorites';
import { Routes } from '../../navigation/routeNames';
import { RequireSearchCenter } from './RequireSearchCenter';

function FavoriteList({ onFindProvider }) {
  const { t } = useTranslation('search');
  const query = useFavorites(useSearchCenter().searchCenter);

  return (
    <Screen scroll={false} header={<ScreenHeader title={t('favorites.title')} />}>
      <PagedList
        query={query}
        renderItem={renderProviderCard}
        empty={
          <EmptyState
            artwork={['mechanic', 'star', 'sparkles']}
            title={t('favorites.emptyTitle')}
            message={t('favorites.emptyMessage')}
            action={{ label: t('favorites.emptyAction'), onPress: onFindProvider }}
          />
        }
      />
    </Screen>
  );
}

export function FavoritesScreen({ navigation }) {
  return (
    <RequireSearchCenter>
      <FavoriteList onFindProvider={() => navigation.navigate(Routes.Search, { view: 'list' })} />
    </RequireSearchCenter>
  );
}
