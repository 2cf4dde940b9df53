import { fireEvent, screen } from '@testing-library/react-native';

import { QuoteMessage } from '../../../src/screens/Requests/QuoteMessage';
import { renderWithApp } from '../../support/renderWithApp';

const LONG_MESSAGE = 'x'.repeat(241);

test('a short message is not collapsed', async () => {
  await renderWithApp(<QuoteMessage message={'x'.repeat(240)} />);

  expect(screen.queryByText('Read more')).toBeNull();
});

test('a long message starts collapsed', async () => {
  await renderWithApp(<QuoteMessage message={LONG_MESSAGE} />);

  expect(screen.getByText(LONG_MESSAGE)).toHaveProp('numberOfLines', 3);
});

test('"Read more" shows the whole message', async () => {
  await renderWithApp(<QuoteMessage message={LONG_MESSAGE} />);

  fireEvent.press(screen.getByText('Read more'));

  expect(screen.getByText(LONG_MESSAGE)).not.toHaveProp('numberOfLines');
});
