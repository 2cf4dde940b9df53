import { useAuth } from '../context/AuthContext';
import { useSearchCenter } from '../context/SearchCenterContext';
import { SignedInProviders } from '../context/SignedInProviders';
import { useOperator } from '../hooks/useOperator';
import { OnboardingScreen } from '../screens/Auth/OnboardingScreen';
import { TERMS_VERSION } from '../screens/Legal/documents';
import { TermsUpdateScreen } from '../screens/Legal/TermsUpdateScreen';
import { LocationScreen } from '../screens/Location/LocationScreen';
import { ProviderSetupScreen } from '../screens/ProviderSetup/ProviderSetupScreen';
import { DeletionPendingScreen } from '../screens/Settings/DeletionPendingScreen';
import { Routes } from './routeNames';
import { publicRoutes, signedInRoutes, signedOutRoutes } from './routes';
import { deleteAccountRoute } from './routes/account';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';
import { tabPaths } from './tabs';

const deletionPendingRoute = {
  name: Routes.DeletionPending,
  component: DeletionPendingScreen,
  path: 'account/deletion-pending',
};
const termsUpdateRoute = {
  name: Routes.TermsUpdate,
  component: TermsUpdateScreen,
  path: 'account/terms',
};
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

export function RootNavigator({ launchLink }) {
  const { account } = useAuth();

  if (account === null) {
    return <StackNavigator routes={signedOutRoutes} launchLink={launchLink} />;
  }
  return (
    <SignedInProviders>
      <SignedInNavigator launchLink={launchLink} />
    </SignedInProviders>
  );
}

function SignedInNavigator({ launchLink }) {
  const { account, activeRole } = useAuth();
  const { searchCenter, isLoading } = useSearchCenter();
  const { data: operator } = useOperator();

  return isLoading ? null : (
    <StackNavigator
      routes={selectRoutes({ account, activeRole, operator, searchCenter })}
      launchLink={launchLink}
    />
  );
}

/** A suspended account is not asked, because the server would refuse its acceptance. */
function needsTermsAcceptance(account, operator) {
  if (!operator || account.status !== 'active') return false;
  // An outdated app lacks the text of the server's version, so it asks only after its update.
  const requiredVersion = Math.min(Number(operator.termsVersion), Number(TERMS_VERSION));
  return Number(account.termsVersion) < requiredVersion;
}

/** Until the active role has what it needs, the screen that asks for it replaces the tabs. */
function selectRoutes({ account, activeRole, operator, searchCenter }) {
  if (account.status === 'deletionRequested') {
    return [deletionPendingRoute, ...publicRoutes];
  }
  if (account.displayName === null) {
    return [onboardingRoute, ...publicRoutes];
  }
  if (needsTermsAcceptance(account, operator)) {
    return [termsUpdateRoute, deleteAccountRoute, ...publicRoutes];
  }
  if (activeRole === 'provider' && !account.hasProviderProfile) {
    return [providerSetupRoute, locationRoute, ...signedInRoutes];
  }
  if (activeRole === 'customer' && !searchCenter) {
    return [locationRoute, ...signedInRoutes];
  }
  return [tabsRoute, locationRoute, ...signedInRoutes];
}
