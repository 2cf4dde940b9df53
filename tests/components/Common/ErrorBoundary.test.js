import { screen } from '@testing-library/react-native';

import { ErrorBoundary, Text } from '../../../src/components/Common';
import { pressButton } from '../../support/interactions';
import { renderWithApp } from '../../support/renderWithApp';

function ServiceName({ getName }) {
  return <Text>{getName()}</Text>;
}

test('a retry after a render error shows the content', async () => {
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const getName = jest.fn(() => {
    throw new Error('name is missing');
  });
  await renderWithApp(
    <ErrorBoundary>
      <ServiceName getName={getName} />
    </ErrorBoundary>,
  );
  await screen.findByText("Couldn't load this");
  consoleError.mockRestore();

  getName.mockImplementation(() => 'Plumbing');
  await pressButton('Try again');

  expect(await screen.findByText('Plumbing')).toBeOnTheScreen();
});
