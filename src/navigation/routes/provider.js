import { PortfolioItemScreen } from '../../screens/Portfolio/PortfolioItemScreen';
import { PortfolioScreen } from '../../screens/Portfolio/PortfolioScreen';
import { ProviderProfileScreen } from '../../screens/ProviderProfile/ProviderProfileScreen';
import { ProviderEditScreen } from '../../screens/ProviderSetup/ProviderEditScreen';
import { ProviderEditSectionScreen } from '../../screens/ProviderSetup/ProviderEditSectionScreen';
import { Routes } from '../routeNames';

export const providerRoutes = [
  { name: Routes.ProviderProfile, component: ProviderProfileScreen, path: 'providers/:providerId' },
  { name: Routes.ProviderEdit, component: ProviderEditScreen, path: 'my-profile' },
  {
    name: Routes.ProviderEditSection,
    component: ProviderEditSectionScreen,
    path: 'my-profile/:section',
  },
  { name: Routes.Portfolio, component: PortfolioScreen, path: 'portfolio' },
  { name: Routes.PortfolioItem, component: PortfolioItemScreen, path: 'portfolio/item/:itemId?' },
];
