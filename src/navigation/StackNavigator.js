import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import * as SplashScreen from 'expo-splash-screen';

import { useTheme } from '../context/ThemeContext';
import { buildLinking, getScreenId } from './linking';
import { navigationRef } from './navigationRef';
import { Routes } from './routeNames';

const Stack = createStackNavigator();
const screenOptions = { headerShown: false, cardStyle: { flex: 1 } };
const documentTitle = { enabled: false };

/** Shows `routes` as a stack whose root is `routes[0]`. A change of root discards the history. */
export function StackNavigator({ routes, launchLink }) {
  const { navigationTheme } = useTheme();

  function handleReady() {
    SplashScreen.hide();
    // A link that needs a session leaves Welcome visible, and opens after the sign-in.
    if (navigationRef.getCurrentRoute().name !== Routes.Welcome) launchLink.consume();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={buildLinking(routes, launchLink)}
      documentTitle={documentTitle}
      onReady={handleReady}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Group navigationKey={routes[0].name}>
          {routes.map(({ name, component, path, options }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              getId={({ params }) => getScreenId(path, params)}
              options={options}
            />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
