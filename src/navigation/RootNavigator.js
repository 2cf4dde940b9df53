import { useAuth } from '../context/AuthContext';
import { useSearchCenter } from '../context/SearchCenterContext';
import { SignedInProviders } from '../context/SignedInProviders';
import { OnboardingScreen } from '../screens/Auth/OnboardingScreen';
import { LocationScreen } from '../screens/Location/LocationScreen';
import { ProviderSetupScreen } from '../screens/ProviderSetup/ProviderSetupScreen';
import { Routes } from './routeNames';
import { publicRoutes, signedInRoutes, signedOutRoutes } from './routes';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';
import { tabPaths } from './tabs';

const onboardingRoute = {
  name: Routes.Onboarding,
  component: OnboardingScreen,
  path: 'onboarding',
};
const providerSetupRoute = {
  name: Routes.ProviderSetup,
  component: ProviderSetupScreen,
  path: 'provider-setup',
};
const locationRoute = { name: Routes.Location, component: LocationScreen, path: 'location' };
const tabsRoute = { name: Routes.Tabs, component: TabNavigator, screens: tabPaths };

export function RootNavigator() {
  const { account } = useAuth();

  if (account === null) {
    return <StackNavigator routes={signedOutRoutes} />;
  }
  return (
    <SignedInProviders>
      <SignedInNavigator />
    </SignedInProviders>
  );
}

function SignedInNavigator() {
  const { account, activeRole } = useAuth();
  const { searchCenter, isLoading } = useSearchCenter();

  return isLoading ? null : (
    <StackNavigator routes={selectRoutes({ account, activeRole, searchCenter })} />
  );
}

/** Until the active role has what it needs, the screen that asks for it replaces the tabs. */
function selectRoutes({ account, activeRole, searchCenter }) {
  if (account.displayName === null) {
    return [onboardingRoute, ...publicRoutes];
  }
  if (activeRole === 'provider' && !account.hasProviderProfile) {
    return [providerSetupRoute, locationRoute, ...signedInRoutes];
  }
  if (activeRole === 'customer' && !searchCenter) {
    return [locationRoute, ...signedInRoutes];
  }
  return [tabsRoute, locationRoute, ...signedInRoutes];
}
