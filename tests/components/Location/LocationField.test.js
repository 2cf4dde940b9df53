import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { z } from 'zod';

import { LocationField } from '../../../src/components/Location/LocationField';
import {
  buildLocationSchema,
  EMPTY_LOCATION,
} from '../../../src/components/Location/locationSchema';
import { KADIKOY } from '../../support/fakeAdapters';
import { pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { renderField } from '../../support/renderField';

const USKUDAR = { province: 'İstanbul', district: 'Üsküdar', lat: 41.02, lng: 29.01 };
const SAVED_LOCATION = { ...KADIKOY, address: 'Moda Cd. 12' };
const POSITION = { lat: 41.011, lng: 29.022 };

function renderLocationField(defaultValue) {
  return renderField(LocationField, { schema: buildLocationSchema(z.string()), defaultValue });
}

beforeEach(() => {
  mockApi.onGet('/geo/reverse').reply(200, { items: [USKUDAR, KADIKOY] });
  mockApi.onGet('/geo/resolve').reply(200, { items: [USKUDAR] });
});

test('an empty field asks for a position', async () => {
  await renderLocationField(EMPTY_LOCATION);

  await pressButton('Save');

  expect(await screen.findByText('Use your location or type a district.')).toBeOnTheScreen();
});

test('GPS gives the exact position with the nearest district', async () => {
  const { adapters, onSubmit } = await renderLocationField(EMPTY_LOCATION);
  adapters.location.getCurrentPosition.mockResolvedValue({ status: 'found', position: POSITION });

  await pressButton('Use my location');
  await screen.findByText('Üsküdar, İstanbul');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith({ ...USKUDAR, ...POSITION, address: '' });
});

test('a typed district moves the position and keeps the street address', async () => {
  const { onSubmit } = await renderLocationField(SAVED_LOCATION);

  await pressButton('Type a district');
  fireEvent.changeText(screen.getByPlaceholderText('District or city'), 'usk');
  await pressButton(/Üsküdar/);
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith({ ...USKUDAR, address: 'Moda Cd. 12' });
});

test('correcting the district keeps the position', async () => {
  const { onSubmit } = await renderLocationField(SAVED_LOCATION);

  await userEvent.press(await screen.findByRole('radio', { name: 'Üsküdar' }));
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith({ ...SAVED_LOCATION, district: 'Üsküdar' });
});

test('a moved pin gives its position', async () => {
  const { onSubmit } = await renderLocationField(SAVED_LOCATION);

  await pressButton('Move pin');
  fireEvent(screen.getByTestId('map'), 'regionChange', { ...POSITION, latDelta: 1, lngDelta: 1 });
  await pressButton('Use this location');
  await screen.findByText('Üsküdar, İstanbul');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith({ ...USKUDAR, ...POSITION, address: 'Moda Cd. 12' });
});

test('a map failure is explained and keeps the location', async () => {
  const { onSubmit } = await renderLocationField(SAVED_LOCATION);

  fireEvent(screen.getByTestId('map', { includeHiddenElements: true }), 'failure', 'timeout');
  await pressButton('Save');

  expect(screen.getByText(/The map didn't load/)).toBeOnTheScreen();
  expect(onSubmit).toHaveBeenCalledWith(SAVED_LOCATION);
});
