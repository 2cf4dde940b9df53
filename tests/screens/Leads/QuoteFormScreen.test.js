import { screen, userEvent } from '@testing-library/react-native';

import { QuoteFormScreen } from '../../../src/screens/Leads/QuoteFormScreen';
import { LEAK_REPAIR } from '../../support/catalog';
import { pressButton, pressControl } from '../../support/interactions';
import { buildLead, buildQuote, buildQuotedLead } from '../../support/leads';
import { getRequestBodies, mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderWithApp';

async function openForm(lead) {
  mockApi.onGet('/leads/request-1').reply(200, lead);
  mockApi.onGet(`/services/${LEAK_REPAIR.id}/price-guide`).reply(200, null);
  await renderScreen(QuoteFormScreen, { params: { requestId: 'request-1' } });
  await screen.findByText('Leak repair');
}

test('a price and a duration are enough to send a quote', async () => {
  mockApi.onPost('/requests/request-1/quotes').reply(201, buildQuote());
  await openForm(buildLead());

  await userEvent.paste(screen.getByLabelText('Price'), '1.500 TL');
  await pressButton('2 hours');
  await pressButton('Send quote');

  await screen.findByText('Quote sent');
  expect(getRequestBodies('post', '/requests/request-1/quotes')[0]).toEqual({
    priceTry: 1500,
    priceType: null,
    includesMaterials: null,
    durationText: '2 hours',
    message: '',
  });
});

test('a fractional price shows a field error and sends nothing', async () => {
  await openForm(buildLead());

  await userEvent.paste(screen.getByLabelText('Price'), '2,4');
  await pressButton('2 hours');
  await pressButton('Send quote');

  expect(await screen.findByRole('alert')).toHaveTextContent(/whole/);
  expect(mockApi.history.post).toEqual([]);
});

test('reopening and saving a quote keeps its terms', async () => {
  const terms = {
    priceTry: 1500,
    priceType: 'estimate',
    includesMaterials: false,
    durationText: '2 hours',
    message: 'Tomorrow.',
  };
  mockApi.onPut('/quotes/quote-1').reply(200, buildQuote(terms));
  await openForm(buildQuotedLead(terms));

  await pressButton('Save changes');

  await screen.findByText('Quote updated');
  expect(getRequestBodies('put', '/quotes/quote-1')).toEqual([terms]);
});

test('the last message for the service fills the message field', async () => {
  await openForm(buildLead({ lastQuoteMessage: 'My work has a one-year guarantee.' }));

  await pressButton(/Use your last message/);

  expect(await screen.findByDisplayValue('My work has a one-year guarantee.')).toBeOnTheScreen();
});

test('a withdrawn quote shows its outcome instead of the form', async () => {
  await openForm(buildQuotedLead({ state: 'withdrawn', allowedActions: [] }));

  expect(screen.getByText('Withdrawn')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Price')).toBeNull();
});

test('pressing a selected optional term clears it', async () => {
  await openForm(buildQuotedLead({ priceType: 'estimate' }));

  await pressControl('radio', 'Estimate');

  expect(screen.getByRole('radio', { name: 'Estimate' })).not.toBeChecked();
});

test('the summary opens the whole request', async () => {
  await openForm(buildLead());

  await pressButton(/Request details/);

  expect(await screen.findByText('Preferred dates')).toBeOnTheScreen();
});
