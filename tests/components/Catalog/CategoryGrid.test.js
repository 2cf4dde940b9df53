import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { CategoryGrid } from '../../../src/components/Catalog/CategoryGrid';
import { renderWithApp } from '../../support/renderWithApp';

const category = { id: 'renovation', artwork: 'renovation', name: { en: 'Renovation' } };

test.each([
  [320, 1, '25%'],
  [320, 1.3, '33%'],
])('at width %d and font scale %d, a cell is %s wide', async (width, fontScale, expectedWidth) => {
  Dimensions.set({ window: { width, height: 640, scale: 2, fontScale } });

  await renderWithApp(<CategoryGrid categories={[category]} onSelect={jest.fn()} />);

  expect(await screen.findByRole('button')).toHaveStyle({ width: expectedWidth });
});
