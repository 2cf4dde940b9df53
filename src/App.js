import { AppProviders } from './context/AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { useAppFonts } from './theme/fonts';

export function App({ adapters }) {
  const areFontsReady = useAppFonts();

  return <AppProviders adapters={adapters}>{areFontsReady && <RootNavigator />}</AppProviders>;
}
