import { onlineManager, useQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { Button, QueryView, Text } from '../../../src/components/Common';
import { ApiError } from '../../../src/services/api/ApiError';
import { pressButton } from '../../support/interactions';
import { renderWithApp } from '../../support/renderWithApp';

function ServiceName({ fetchName }) {
  const query = useQuery({ queryKey: ['serviceName'], queryFn: fetchName, retry: false });
  return (
    <>
      <QueryView query={query}>{(name) => <Text>{name}</Text>}</QueryView>
      <Button label="Refetch" onPress={() => query.refetch()} />
    </>
  );
}

async function renderLoadedView({ refetchError } = {}) {
  const fetchName = jest.fn().mockResolvedValueOnce('Plumbing').mockRejectedValue(refetchError);
  await renderWithApp(<ServiceName fetchName={fetchName} />);
  await screen.findByText('Plumbing');
}

test('a pending query shows a skeleton', async () => {
  await renderWithApp(<ServiceName fetchName={() => new Promise(() => {})} />);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('retrying a failed query shows its data', async () => {
  const error = new ApiError({ code: 'timeout' });
  const fetchName = jest.fn().mockRejectedValueOnce(error).mockResolvedValue('Plumbing');
  await renderWithApp(<ServiceName fetchName={fetchName} />);

  await pressButton('Try again');

  expect(await screen.findByText('Plumbing')).toBeOnTheScreen();
});

test('going offline marks the data with its age', async () => {
  await renderLoadedView();

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText('Offline · updated just now')).toBeOnTheScreen();
});

test('a refetch that fails with 500 keeps the data under a notice', async () => {
  await renderLoadedView({ refetchError: new ApiError({ code: 'unexpected', status: 500 }) });

  await pressButton('Refetch');

  expect(await screen.findByText("Couldn't refresh · updated just now")).toBeOnTheScreen();
  expect(screen.getByText('Plumbing')).toBeOnTheScreen();
});

test('a refetch that fails with 404 hides the cached data', async () => {
  await renderLoadedView({ refetchError: new ApiError({ code: 'unexpected', status: 404 }) });

  await pressButton('Refetch');

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByText('Plumbing')).toBeNull();
});
