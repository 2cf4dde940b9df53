import { screen } from '@testing-library/react-native';

import { CaseQueue } from '../../../src/screens/Moderation/CaseQueue';
import { pressButton, pressControl } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderWithApp';

test('a filter without reports offers to show all', async () => {
  mockApi.onGet('/moderation/cases').reply(200, { items: [], nextCursor: null });
  await renderScreen(CaseQueue);
  await pressControl('radio', 'Messages');

  await pressButton('Show all reports');

  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});
