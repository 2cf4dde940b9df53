import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { ServiceSearchScreen } from '../../../src/screens/Catalog/ServiceSearchScreen';
import { mockCatalog } from '../../support/catalog';
import { renderScreen } from '../../support/renderWithApp';

beforeEach(async () => {
  mockCatalog();
  await renderScreen(ServiceSearchScreen);
  await screen.findByText('Leak repair');
});

test('offline, the popular services are marked as cached', async () => {
  act(() => onlineManager.setOnline(false));

  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
});

test('offline, typed text finds a service in the cached catalog', async () => {
  act(() => onlineManager.setOnline(false));

  fireEvent.changeText(screen.getByLabelText('What do you need?'), 'drain');

  expect(await screen.findByText('Blocked drain')).toBeOnTheScreen();
});
