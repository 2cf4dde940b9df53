import { screen } from '@testing-library/react-native';

import { PagedList, Text } from '../../../src/components/Common';
import { usePagedQuery } from '../../../src/hooks/usePagedQuery';
import { ApiError } from '../../../src/services/api/ApiError';
import { pressButton } from '../../support/interactions';
import { renderWithApp } from '../../support/renderWithApp';

const FIRST_PAGE = { items: [{ id: 'first' }], nextCursor: 'cursor' };
const LAST_PAGE = { items: [{ id: 'second' }], nextCursor: null };

function IdList({ fetchPage }) {
  const query = usePagedQuery({ queryKey: ['ids'], fetchPage, retry: false });
  const renderItem = ({ item }) => <Text>{item.id}</Text>;
  return <PagedList query={query} renderItem={renderItem} empty={<Text>No items</Text>} />;
}

test('a list without items shows its empty state', async () => {
  await renderWithApp(<IdList fetchPage={async () => ({ items: [], nextCursor: null })} />);

  expect(await screen.findByText('No items')).toBeOnTheScreen();
});

test('a list whose end is visible loads the next page', async () => {
  await renderWithApp(<IdList fetchPage={async (cursor) => (cursor ? LAST_PAGE : FIRST_PAGE)} />);

  expect(await screen.findByText('second')).toBeOnTheScreen();
});

test('a next page that failed loads on retry', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(FIRST_PAGE)
    .mockRejectedValueOnce(new ApiError({ code: 'timeout' }))
    .mockResolvedValue(LAST_PAGE);
  await renderWithApp(<IdList fetchPage={fetchPage} />);

  await pressButton(/load more/);

  expect(await screen.findByText('second')).toBeOnTheScreen();
});
