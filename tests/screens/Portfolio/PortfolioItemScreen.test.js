import { screen } from '@testing-library/react-native';

import { Routes } from '../../../src/navigation/routeNames';
import { PortfolioItemScreen } from '../../../src/screens/Portfolio/PortfolioItemScreen';
import { pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { getCurrentRoute, renderScreen } from '../../support/renderWithApp';

const certification = {
  id: 'item-1',
  title: 'Trade certificate',
  description: '',
  photoUrls: [],
  documentUrl: '/photos/document',
  isCertification: true,
  certVerified: true,
  certificationState: 'verified',
  hidden: false,
};

async function openItem(itemId) {
  mockApi.onGet('/me/portfolio').reply(200, { items: [certification], maxItemCount: 30 });
  await renderScreen(PortfolioItemScreen, { params: { itemId } });
}

test('the form of a certification is titled "Edit certificate"', async () => {
  await openItem(certification.id);

  expect(await screen.findByText('Edit certificate')).toBeOnTheScreen();
});

test('deleting a verified certification warns about the badge', async () => {
  await openItem(certification.id);

  await pressButton('Delete');

  expect(await screen.findByText(/you also lose your badge/)).toBeOnTheScreen();
});

test('a link to a deleted item offers the portfolio', async () => {
  await openItem('deleted-item');

  await pressButton('Open portfolio');

  expect(getCurrentRoute().name).toBe(Routes.Portfolio);
});
