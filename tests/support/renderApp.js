import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '../../src/App';
import { waitUntilNavigationIsReady } from './renderWithApp';
import { prepareDevice } from './session';

/** Starts the whole app, from the deep link `url` if given. Other options go to `prepareDevice`. */
export async function renderApp({ url = null, ...deviceOptions } = {}) {
  const adapters = await prepareDevice(deviceOptions);
  Linking.getInitialURL.mockResolvedValue(url);
  render(<App adapters={adapters} />);
  await waitUntilNavigationIsReady();
  return { adapters };
}
