import { fireEvent, screen } from '@testing-library/react-native';

import { ServicePicker } from '../../../src/components/Catalog/ServicePicker';
import { mockCatalog } from '../../support/catalog';
import { renderWithApp } from '../../support/renderWithApp';

async function renderPicker(props) {
  const onSelect = jest.fn();
  mockCatalog();
  await renderWithApp(<ServicePicker onSelect={onSelect} {...props} />);
  await screen.findByText('Home and living');
  return onSelect;
}

test('a service is chosen through its category', async () => {
  const onSelect = await renderPicker();

  fireEvent.press(screen.getByRole('button', { name: 'Plumbing' }));
  fireEvent.press(screen.getByRole('radio', { name: /Blocked drain/ }));

  expect(onSelect).toHaveBeenCalledWith(expect.objectContaining({ id: 'blocked-drain' }));
});

test('typed text is trimmed and lists only its matches', async () => {
  await renderPicker();

  fireEvent.changeText(screen.getByLabelText('Search services'), ' leak ');

  expect(await screen.findByRole('radio')).toHaveTextContent(/Leak repair/);
});

test('text without a match offers the categories again', async () => {
  await renderPicker();

  fireEvent.changeText(screen.getByLabelText('Search services'), 'zzz');
  fireEvent.press(await screen.findByRole('button', { name: 'Browse categories' }));

  expect(screen.getByText('Home and living')).toBeOnTheScreen();
});

test('multiple choice checks the selected services', async () => {
  await renderPicker({ isMultiple: true, selectedIds: ['leak-repair'] });

  fireEvent.press(screen.getByText('Plumbing'));

  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Leak repair/);
});
