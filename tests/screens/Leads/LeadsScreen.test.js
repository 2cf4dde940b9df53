import { screen } from '@testing-library/react-native';

import { Routes } from '../../../src/navigation/routeNames';
import { LeadsScreen } from '../../../src/screens/Leads/LeadsScreen';
import { pressButton } from '../../support/interactions';
import { buildQuotedLead } from '../../support/leads';
import { mockApi } from '../../support/mockApi';
import { buildOwnProfile } from '../../support/providerProfiles';
import { getCurrentRoute, renderScreen } from '../../support/renderWithApp';

async function openLeads({ status = 'new', items = [], newCount = 0 }) {
  mockApi.onGet('/me/provider-profile').reply(200, buildOwnProfile());
  mockApi.onGet('/leads').reply(200, { items, nextCursor: null });
  mockApi.onGet('/leads/counts').reply(200, { new: newCount, quoted: 0, maxCount: 50 });
  await renderScreen(LeadsScreen, { params: { status } });
}

test('a count at the counting limit shows as 50+', async () => {
  await openLeads({ newCount: 50 });

  expect(await screen.findByRole('radio', { name: 'New · 50+' })).toBeOnTheScreen();
});

test('the card of a declined quote has a button that opens the lead', async () => {
  const lead = buildQuotedLead({ state: 'declined', allowedActions: [] });
  await openLeads({ status: 'quoted', items: [lead] });

  await pressButton('Details');

  expect(getCurrentRoute()).toEqual({ name: Routes.LeadDetail, params: { requestId: lead.id } });
});
