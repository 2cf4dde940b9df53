import { isHiddenFromAccessibility, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { Routes } from '../../src/navigation/routeNames';
import { signedInRoutes, signedOutRoutes } from '../../src/navigation/routes';
import { tabPaths } from '../../src/navigation/tabs';
import { mockCatalog } from '../support/catalog';
import { mockApi } from '../support/mockApi';
import { renderApp } from '../support/renderApp';
import { getCurrentRoute } from '../support/renderWithApp';
import { mockSampleResponses, SAMPLE_ID } from '../support/sampleResponses';
import { buildAccount } from '../support/session';

const SCREEN_NAMES = Object.values(Routes).filter((name) => name !== Routes.Tabs);

const PATHS = {
  ...Object.fromEntries(
    [...signedInRoutes, ...signedOutRoutes].map(({ name, path }) => [name, path]),
  ),
  ...tabPaths,
  [Routes.Category]: 'categories/plumbing',
  [Routes.Chat]: `chat?conversationId=${SAMPLE_ID}`,
  [Routes.Location]: 'location',
  [Routes.Report]: `report/review/${SAMPLE_ID}`,
  [Routes.RequestWizard]: 'request-wizard',
};

const customer = buildAccount({
  roles: ['customer', 'provider', 'moderator'],
  hasProviderProfile: true,
});
const provider = { ...customer, roles: ['provider'] };

// Every other screen opens for `customer`.
const ACCOUNTS = {
  [Routes.Welcome]: null,
  [Routes.CodeEntry]: null,
  [Routes.Onboarding]: { ...customer, displayName: null, roles: [] },
  [Routes.TermsUpdate]: { ...customer, termsVersion: '0' },
  [Routes.DeletionPending]: {
    ...customer,
    status: 'deletionRequested',
    erasureAt: '2027-02-09T09:00:00Z',
  },
  [Routes.ProviderSetup]: { ...provider, hasProviderProfile: false },
  [Routes.ProviderHome]: provider,
  [Routes.Jobs]: provider,
  [Routes.Leads]: provider,
};

async function openScreen(name) {
  const account = name in ACCOUNTS ? ACCOUNTS[name] : customer;
  const path = PATHS[name]?.replace(/:\w+\??/g, SAMPLE_ID);
  mockApi.onGet('/me').reply(200, account);
  mockApi.onGet('/operator').reply(200, {
    name: 'Civar',
    supportEmail: 'support@example.com',
    termsVersion: '1',
  });
  mockCatalog();
  mockSampleResponses();

  await renderApp({ account, url: path && `civar://${path}` });
  await waitFor(() => expect(getCurrentRoute().name).toBe(name));
  await waitFor(() => expect(screen.queryAllByLabelText(/^Loading/).length).toBe(0));
}

/** Returns the native views that are on the visible screen, not on one below it. */
function listVisibleViews() {
  return screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && !isHiddenFromAccessibility(node),
  );
}

function hasTopInset({ props }) {
  return StyleSheet.flatten(props.style)?.paddingTop >= initialWindowMetrics.insets.top;
}

// A browser draws such a string. A phone does not.
function hasStringOutsideText({ type, children }) {
  return type !== 'Text' && children.some((child) => typeof child === 'string' && child !== '');
}

test.each(SCREEN_NAMES)('%s renders without an error, below the status bar', async (name) => {
  await openScreen(name);

  const views = listVisibleViews();
  expect(screen.queryAllByRole('button', { name: 'Try again' }).length).toBe(0);
  expect(views.filter(hasStringOutsideText).map(({ type }) => type)).toEqual([]);
  expect(views.some(hasTopInset)).toBe(true);
});
