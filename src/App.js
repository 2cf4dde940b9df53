import { useState } from 'react';

import { AppProviders } from './context/AppProviders';
import { createLaunchLink } from './navigation/launchLink';
import { RootNavigator } from './navigation/RootNavigator';
import { useAppFonts } from './theme/fonts';

export function App({ adapters }) {
  const areFontsReady = useAppFonts();
  const [launchLink] = useState(createLaunchLink);

  return (
    <AppProviders adapters={adapters}>
      {areFontsReady && <RootNavigator launchLink={launchLink} />}
    </AppProviders>
  );
}
