import { CategoriesScreen } from '../../screens/Catalog/CategoriesScreen';
import { CategoryScreen } from '../../screens/Catalog/CategoryScreen';
import { ServiceSearchScreen } from '../../screens/Catalog/ServiceSearchScreen';
import { FavoritesScreen } from '../../screens/Search/FavoritesScreen';
import { SearchScreen } from '../../screens/Search/SearchScreen';
import { Routes } from '../routeNames';

export const discoveryRoutes = [
  { name: Routes.Categories, component: CategoriesScreen, path: 'categories' },
  { name: Routes.Category, component: CategoryScreen, path: 'categories/:categoryId' },
  { name: Routes.ServiceSearch, component: ServiceSearchScreen, path: 'services' },
  { name: Routes.Search, component: SearchScreen, path: 'search' },
  { name: Routes.Favorites, component: FavoritesScreen, path: 'favorites' },
];
