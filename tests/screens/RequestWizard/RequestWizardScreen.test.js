import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../../src/navigation/navigationRef';
import { Routes } from '../../../src/navigation/routeNames';
import { RequestWizardScreen } from '../../../src/screens/RequestWizard/RequestWizardScreen';
import { createAccountStorage } from '../../../src/services/storage/storage';
import { addCalendarDays, getToday, toLocalDate } from '../../../src/utils/dates';
import { LEAK_REPAIR, mockCatalog } from '../../support/catalog';
import { pressButton } from '../../support/interactions';
import { buildErrorBody, getRequestBodies, mockApi } from '../../support/mockApi';
import { buildFormValues, buildQuoteRequest, DESCRIPTION } from '../../support/quoteRequests';
import { getCurrentRoute, renderScreen } from '../../support/renderWithApp';
import { buildAccount } from '../../support/session';

const storage = createAccountStorage(buildAccount().id);

beforeEach(() => {
  mockApi.onGet(`/services/${LEAK_REPAIR.id}`).reply(200, LEAK_REPAIR);
  mockApi.onGet(/price-guide/).reply(200, null);
  mockApi.onGet('/providers/coverage').reply(200, { count: 50, hasMore: true, providers: [] });
});

function startRequest() {
  return renderScreen(RequestWizardScreen, { params: { serviceId: LEAK_REPAIR.id } });
}

async function resumeDraft(step, valueOverrides) {
  await storage.setItem('requestDraft', { step, values: buildFormValues(valueOverrides) });
  const result = await renderScreen(RequestWizardScreen);
  await pressButton('Continue the draft');
  return result;
}

const waitUntilClosed = () => waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));

test('coverage beyond the counting limit shows as 50+', async () => {
  await startRequest();

  expect(await screen.findByText('50+ pros serve your area')).toBeOnTheScreen();
});

test('a request started from a category lists its services', async () => {
  mockCatalog();

  await renderScreen(RequestWizardScreen, { params: { categoryId: 'plumbing' } });

  expect(await screen.findByText('Blocked drain')).toBeOnTheScreen();
});

test('an unanswered choice question stops the step', async () => {
  await startRequest();

  await pressButton('Continue');

  expect(await screen.findByText('Make a selection.')).toBeOnTheScreen();
  expect(screen.getByText('Step 2 of 6 · Details')).toBeOnTheScreen();
});

test('the step and the typed text are saved as a draft', async () => {
  await startRequest();
  fireEvent.press(await screen.findByRole('radio', { name: /Not sure/ }));
  await pressButton('Continue');

  fireEvent.changeText(await screen.findByLabelText('Describe the job'), 'The pipe');

  expect(await storage.getItem('requestDraft')).toMatchObject({
    step: 'description',
    values: { answers: { room: 'not_sure' }, description: 'The pipe' },
  });
});

test('a stored draft is offered before a request for another service replaces it', async () => {
  const draft = { step: 'budget', values: buildFormValues() };
  await storage.setItem('requestDraft', draft);

  await renderScreen(RequestWizardScreen, { params: { serviceId: 'service-2' } });

  expect(await screen.findByText('Leak repair')).toBeOnTheScreen();
  expect(await storage.getItem('requestDraft')).toEqual(draft);
});

test('starting over deletes the draft', async () => {
  await storage.setItem('requestDraft', { step: 'budget', values: buildFormValues() });
  await startRequest();

  await pressButton('Delete it and start over');

  expect(await screen.findByRole('radio', { name: /Kitchen/ })).not.toBeChecked();
  expect(await storage.getItem('requestDraft')).toBeNull();
});

test("Android's back button opens the previous step", async () => {
  await resumeDraft('description');
  await screen.findByDisplayValue(DESCRIPTION);

  await act(async () => navigationRef.goBack());

  expect(await screen.findByRole('radio', { name: /Kitchen/ })).toBeChecked();
});

test('a resumed draft whose dates have passed opens at the dates', async () => {
  const dates = { isUrgent: false, dateFrom: '2020-03-01', dateTo: '2020-03-05' };

  await resumeDraft('review', { dates });

  expect(await screen.findByText('Step 4 of 6 · Place and dates')).toBeOnTheScreen();
});

test.each([
  ['an empty latest day', null, 5],
  ['an earlier latest day', 2, 5],
  ['a later latest day', 9, 9],
])(
  'picking the earliest day with %s gives a valid range',
  async (_name, offset, expectedOffset) => {
    const getDate = (dayCount) => addCalendarDays(getToday(), dayCount);
    const dates = { isUrgent: false, dateFrom: null, dateTo: offset && getDate(offset) };
    await resumeDraft('schedule', { dates });

    await pressButton(/^Earliest/);
    await act(async () =>
      fireEvent(screen.getByTestId('date-picker'), 'confirm', toLocalDate(getDate(5))),
    );

    const { values } = await storage.getItem('requestDraft');
    expect(values.dates).toMatchObject({ dateFrom: getDate(5), dateTo: getDate(expectedOffset) });
  },
);

test('an urgent water request offers to call 112', async () => {
  const { adapters } = await resumeDraft('schedule', { dates: { isUrgent: true } });

  await pressButton('Call 112');

  expect(adapters.systemLinks.dial).toHaveBeenCalledWith('112');
});

test('sending deletes the draft', async () => {
  mockApi.onPost('/requests').reply(201, buildQuoteRequest());
  await resumeDraft('review');

  await pressButton('Send request');

  await waitUntilClosed();
  expect(await storage.getItem('requestDraft')).toBeNull();
});

test('a request that was stored as sent gets no edit', async () => {
  mockApi.onPost('/requests').reply(201, buildQuoteRequest());
  await resumeDraft('review');

  await pressButton('Send request');

  await waitUntilClosed();
  expect(mockApi.history.put).toHaveLength(0);
});

test('a retry after a timeout sends the same clientId', async () => {
  mockApi.onPost('/requests').timeoutOnce().onPost('/requests').reply(201, buildQuoteRequest());
  await resumeDraft('review');

  await pressButton('Send request');
  await pressButton('Try again');

  await waitUntilClosed();
  const clientIds = getRequestBodies('post', '/requests').map(({ clientId }) => clientId);
  expect(clientIds).toEqual(['client-1', 'client-1']);
});

test('changes made after a stored first attempt are applied as an edit', async () => {
  mockApi.onPost('/requests').reply(201, buildQuoteRequest({ budgetTry: 1000 }));
  mockApi.onPut('/requests/request-1').reply(200, buildQuoteRequest());
  await resumeDraft('review', { budgetTry: '1500' });

  await pressButton('Send request');

  await waitUntilClosed();
  expect(getRequestBodies('put', '/requests/request-1')).toMatchObject([{ budgetTry: 1500 }]);
});

test('changes that a quote on the stored first attempt prevents are reported', async () => {
  const quotedRequest = buildQuoteRequest({ budgetTry: 1000, allowedActions: ['cancel'] });
  mockApi.onPost('/requests').reply(201, quotedRequest);
  await resumeDraft('review', { budgetTry: '1500' });

  await pressButton('Send request');

  expect(await screen.findByText('Your request was already sent')).toBeOnTheScreen();
});

test('sending in the provider role, which has no Requests tab, opens the request', async () => {
  mockApi.onPost('/requests').reply(201, buildQuoteRequest());
  await storage.setItem('requestDraft', { step: 'review', values: buildFormValues() });
  await storage.setItem('preferredRole', 'provider');
  const account = buildAccount({ roles: ['customer', 'provider'] });
  await renderScreen(RequestWizardScreen, { account });
  await pressButton('Continue the draft');

  await pressButton('Send request');

  const expectedRoute = { name: Routes.RequestDetail, params: { requestId: 'request-1' } };
  await waitFor(() => expect(getCurrentRoute()).toEqual(expectedRoute));
});

test("a field error from the server opens that field's step", async () => {
  const fieldErrors = { dateTo: 'Choose a day within the next two years.' };
  mockApi.onPost('/requests').reply(422, buildErrorBody({ fieldErrors }));
  await resumeDraft('review');

  await pressButton('Send request');

  expect(await screen.findByText(fieldErrors.dateTo)).toBeOnTheScreen();
});

test('an expired photo is uploaded again from its copy', async () => {
  const photoUrls = ['/photos/renewed'];
  mockApi.onGet('/photos/expired/thumbnail').reply(404, buildErrorBody({ code: 'not_found' }));
  mockApi.onGet('/photos/renewed/thumbnail').reply(200);
  mockApi.onPost('/photos').reply(201, { id: 'renewed', url: photoUrls[0] });
  mockApi.onPost('/requests').reply(201, buildQuoteRequest({ photoUrls }));
  await resumeDraft('review', { photoUrls: ['/photos/expired'] });

  await pressButton('Send request');

  await waitUntilClosed();
  expect(getRequestBodies('post', '/requests')).toMatchObject([{ photoUrls }]);
});

test('a request whose chosen provider is unavailable can be sent without them', async () => {
  mockApi.onGet('/providers/provider-1').reply(404, buildErrorBody({ code: 'not_found' }));
  mockApi.onPost('/requests').reply(201, buildQuoteRequest());
  await resumeDraft('review', { providerId: 'provider-1' });

  await pressButton('Continue without this pro');
  await pressButton('Send request');

  await waitUntilClosed();
  expect(getRequestBodies('post', '/requests')).toMatchObject([{ providerId: null }]);
});

describe('a repost with a photo of the earlier request and a new photo', () => {
  const expectedUrls = ['/photos/copy', '/photos/new'];
  const storedRequest = buildQuoteRequest({ photoUrls: expectedUrls });

  beforeEach(() => {
    mockApi.onGet(/thumbnail$/).reply(200);
    mockApi.onPost('/photos/earlier/copy').reply(201, { id: 'copy', url: '/photos/copy' });
    return resumeDraft('review', {
      photoUrls: ['/photos/earlier', '/photos/new'],
      attachedPhotoUrls: ['/photos/earlier'],
    });
  });

  test('is sent with a copy of the earlier photo', async () => {
    mockApi.onPost('/requests').reply(201, storedRequest);

    await pressButton('Send request');

    await waitUntilClosed();
    expect(getRequestBodies('post', '/requests')).toMatchObject([{ photoUrls: expectedUrls }]);
  });

  test('makes no second copy on a retry', async () => {
    mockApi.onPost('/requests').timeoutOnce().onPost('/requests').reply(201, storedRequest);

    await pressButton('Send request');
    await pressButton('Try again');

    await waitUntilClosed();
    expect(mockApi.history.post.filter(({ url }) => url.endsWith('/copy'))).toHaveLength(1);
  });
});

describe('editing', () => {
  beforeEach(() => {
    mockApi.onGet('/requests/request-1').reply(200, buildQuoteRequest());
    return renderScreen(RequestWizardScreen, { params: { editRequestId: 'request-1' } });
  });

  test('closing without changes asks nothing', async () => {
    await screen.findByText(DESCRIPTION);

    await pressButton('Close');

    await waitUntilClosed();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  test('closing with changes asks before discarding them', async () => {
    const [, editDescriptionButton] = await screen.findAllByRole('button', { name: /Edit/ });
    fireEvent.press(editDescriptionButton);
    fireEvent.changeText(await screen.findByLabelText('Describe the job'), 'A new text');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
