import {
  createNavigatorFactory,
  NavigationContainer,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { render, waitFor } from '@testing-library/react-native';
import { Fragment } from 'react';

import { AppProviders } from '../../src/context/AppProviders';
import { useAuth } from '../../src/context/AuthContext';
import { SignedInProviders } from '../../src/context/SignedInProviders';
import { navigationRef } from '../../src/navigation/navigationRef';
import { Routes } from '../../src/navigation/routeNames';
import { prepareDevice } from './session';

/** A stack without transitions, whose timers would update components between a test's steps. */
function StaticStack(props) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      {state.routes.map(({ key }) => descriptors[key].render())}
    </NavigationContent>
  );
}

const Stack = createNavigatorFactory(StaticStack)();
const EmptyScreen = () => null;

/** Shows `component` above an empty `Tabs` route. Every other route is empty too. */
function TestNavigator({ component, params }) {
  const Providers = useAuth().account ? SignedInProviders : Fragment;
  const initialState = { routes: [{ name: Routes.Tabs }, { name: 'UnderTest', params }] };

  return (
    <Providers>
      <NavigationContainer ref={navigationRef} initialState={initialState}>
        <Stack.Navigator>
          {Object.values(Routes).map((name) => (
            <Stack.Screen key={name} name={name} component={EmptyScreen} />
          ))}
          <Stack.Screen name="UnderTest" component={component} />
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>
  );
}

/** Renders one screen with route `params`, in the app's contexts. Other options go to `prepareDevice`. */
export async function renderScreen(component, { params, ...deviceOptions } = {}) {
  const adapters = await prepareDevice(deviceOptions);
  render(
    <AppProviders adapters={adapters}>
      <TestNavigator component={component} params={params} />
    </AppProviders>,
  );
  await waitUntilNavigationIsReady();
  return { adapters };
}

/** Renders `element` in the app's contexts. `options` go to `prepareDevice`. */
export function renderWithApp(element, options) {
  return renderScreen(() => element, options);
}

export function waitUntilNavigationIsReady() {
  return waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/** Returns `{ name, params }` of the visible route. */
export function getCurrentRoute() {
  // Sign-in replaces the navigator. Failing here lets an enclosing waitFor try again.
  expect(navigationRef.isReady()).toBe(true);
  const { name, params } = navigationRef.getCurrentRoute();
  return { name, params };
}
