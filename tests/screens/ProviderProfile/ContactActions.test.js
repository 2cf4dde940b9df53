import { fireEvent, screen } from '@testing-library/react-native';

import { ContactActions } from '../../../src/screens/ProviderProfile/ContactActions';
import { BLOCKED_DRAIN, LEAK_REPAIR } from '../../support/catalog';
import { buildPublicProfile } from '../../support/providerProfiles';
import { renderWithApp } from '../../support/renderWithApp';

const provider = buildPublicProfile({
  phone: '+905321234567',
  services: [LEAK_REPAIR, BLOCKED_DRAIN].map((service) => ({ service, priceHint: '' })),
});

async function pressRequestQuote(serviceId) {
  const onRequestQuote = jest.fn();
  await renderWithApp(
    <ContactActions provider={provider} serviceId={serviceId} onRequestQuote={onRequestQuote} />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Request quote' }));
  return onRequestQuote;
}

test('a request is prefilled with the service that was searched for', async () => {
  const onRequestQuote = await pressRequestQuote(BLOCKED_DRAIN.id);

  expect(onRequestQuote).toHaveBeenCalledWith(BLOCKED_DRAIN.id);
});

test("without a searched service, the customer picks one of the provider's", async () => {
  const onRequestQuote = await pressRequestQuote(undefined);

  fireEvent.press(screen.getByText('Blocked drain'));

  expect(onRequestQuote.mock.calls).toEqual([[BLOCKED_DRAIN.id]]);
});

test('a device without a dialer shows the number', async () => {
  const systemLinks = { dial: () => Promise.reject(new Error('No app handles tel: links')) };
  await renderWithApp(<ContactActions provider={provider} />, { adapters: { systemLinks } });

  fireEvent.press(screen.getByRole('button', { name: 'Call' }));

  expect(await screen.findByText(/\+905321234567/)).toBeOnTheScreen();
});
