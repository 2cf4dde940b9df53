import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { usePagedQuery } from '../../src/hooks/usePagedQuery';
import { renderWithApp } from '../support/renderWithApp';

const PAGES = {
  first: { items: [{ id: 'a' }, { id: 'b' }], nextCursor: 'second' },
  second: { items: [{ id: 'b' }, { id: 'c' }], nextCursor: null },
};

function ItemIds() {
  const { items, fetchNextPage } = usePagedQuery({
    queryKey: ['items'],
    fetchPage: async (cursor = 'first') => PAGES[cursor],
  });
  return <Text onPress={() => fetchNextPage()}>{items.map((item) => item.id).join()}</Text>;
}

test('the next page is appended without the items that are already loaded', async () => {
  await renderWithApp(<ItemIds />);

  fireEvent.press(await screen.findByText('a,b'));

  expect(await screen.findByText('a,b,c')).toBeOnTheScreen();
});
