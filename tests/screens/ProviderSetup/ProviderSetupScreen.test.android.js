import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { mockCatalog } from '../../support/catalog';
import { renderApp } from '../../support/renderApp';
import { buildAccount } from '../../support/session';

const exitApp = jest.spyOn(BackHandler, 'exitApp');

function pressBackButton() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function openSecondStep() {
  mockCatalog();
  await renderApp({ account: buildAccount({ roles: ['provider'] }) });
  fireEvent.press(await screen.findByText('Plumbing'));
  fireEvent.press(screen.getByRole('checkbox', { name: /Leak repair/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await screen.findByText('What do you usually charge?');
}

test("Android's back button opens the previous step of provider setup", async () => {
  await openSecondStep();

  await pressBackButton();

  expect(screen.getByText('What do you offer?')).toBeOnTheScreen();
  expect(exitApp).not.toHaveBeenCalled();
});

test("Android's back button leaves the app from the first step of provider setup", async () => {
  await openSecondStep();
  await pressBackButton();

  await pressBackButton();

  expect(exitApp).toHaveBeenCalledTimes(1);
});
