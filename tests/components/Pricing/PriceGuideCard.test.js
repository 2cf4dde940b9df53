import { screen } from '@testing-library/react-native';

import { PriceGuideCard } from '../../../src/components/Pricing/PriceGuideCard';
import { getScalePosition } from '../../../src/components/Pricing/PriceScale';
import { mockApi } from '../../support/mockApi';
import { renderWithApp } from '../../support/renderWithApp';

const guide = {
  province: 'İstanbul',
  periodDays: 90,
  jobCount: 86,
  p25Try: 1100,
  medianTry: 1400,
  p75Try: 1900,
};

test('the guide shows its range and the number of jobs behind it', async () => {
  mockApi.onGet('/services/service-1/price-guide').reply(200, guide);

  await renderWithApp(<PriceGuideCard serviceId="service-1" province="İstanbul" />);

  expect(await screen.findByText('₺1,100 – ₺1,900')).toBeOnTheScreen();
  expect(screen.getByText('From 86 completed jobs in the last 90 days')).toBeOnTheScreen();
});

test.each([
  [1500, 0.5],
  [1100, 0.28],
  [1, 0],
  [10_000_000, 1],
])('the price %i is at position %f of the scale', (priceTry, expectedPosition) => {
  expect(getScalePosition(guide, priceTry)).toBeCloseTo(expectedPosition);
});

test('equal quartiles put that price at the middle of the scale', () => {
  expect(getScalePosition({ p25Try: 900, medianTry: 900, p75Try: 900 }, 900)).toBe(0.5);
});
