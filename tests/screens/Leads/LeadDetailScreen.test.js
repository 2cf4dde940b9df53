import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Routes } from '../../../src/navigation/routeNames';
import { LeadDetailScreen } from '../../../src/screens/Leads/LeadDetailScreen';
import { pressButton } from '../../support/interactions';
import { buildLead, buildQuotedLead } from '../../support/leads';
import { mockApi } from '../../support/mockApi';
import { getCurrentRoute, renderScreen } from '../../support/renderWithApp';

async function openLead(lead) {
  mockApi.onGet('/leads/request-1').reply(200, lead);
  await renderScreen(LeadDetailScreen, { params: { requestId: 'request-1' } });
  await screen.findByText(lead.description);
}

test('"Ask a question" opens the chat with the customer about this request', async () => {
  await openLead(buildLead());

  await pressButton('Ask a question');

  expect(getCurrentRoute()).toEqual({
    name: Routes.Chat,
    params: { customerId: 'customer-1', requestId: 'request-1' },
  });
});

test('the menu reports the customer', async () => {
  await openLead(buildLead());

  await pressButton('More actions');
  fireEvent.press(await screen.findByRole('button', { name: /Report/ }));

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({
      name: Routes.Report,
      params: { targetType: 'user', targetId: 'customer-1' },
    }),
  );
});

test('an urgent lead is marked', async () => {
  await openLead(buildLead({ isUrgent: true }));

  expect(screen.getByText('Urgent')).toBeOnTheScreen();
});

test('a viewed quote shows when the customer saw it', async () => {
  await openLead(buildQuotedLead({ viewedAt: '2027-03-10T11:05:00Z' }));

  expect(screen.getByText(/The customer saw your quote on .*14:05/)).toBeOnTheScreen();
});

test.each([
  ['declined', 'Declined'],
  ['otherQuoteChosen', 'Another quote chosen'],
  ['requestCancelled', 'Request cancelled'],
  ['requestExpired', 'Request expired'],
])('the decline reason %s is shown as "%s"', async (declineReason, expectedText) => {
  await openLead(buildQuotedLead({ state: 'declined', declineReason, allowedActions: [] }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the withdrawal confirmation offers editing instead', async () => {
  await openLead(buildQuotedLead());

  await pressButton('Withdraw');
  await screen.findByText(/This is final/);
  fireEvent.press(screen.getAllByRole('button', { name: 'Edit quote' }).at(-1));

  expect(getCurrentRoute().name).toBe(Routes.QuoteForm);
});

test('an accepted quote opens its job', async () => {
  await openLead({ ...buildQuotedLead({ state: 'accepted', allowedActions: [] }), jobId: 'job-1' });

  await pressButton('View job');

  expect(getCurrentRoute()).toEqual({ name: Routes.JobDetail, params: { jobId: 'job-1' } });
});

test('a closed request no longer shows its invitation', async () => {
  const lead = buildQuotedLead({ state: 'accepted', allowedActions: [] });

  await openLead({ ...lead, state: 'accepted', isInvited: true });

  expect(screen.queryByText('Asked for you')).toBeNull();
});
