import { useState } from 'react';

import { ErrorBoundary } from './components/Common';
import { AppProviders } from './context/AppProviders';
import { createLaunchLink } from './navigation/launchLink';
import { RootNavigator } from './navigation/RootNavigator';
import { useAppFonts } from './theme/fonts';

export function App({ adapters }) {
  const areFontsReady = useAppFonts();
  const [launchLink] = useState(createLaunchLink);

  return (
    <AppProviders adapters={adapters}>
      <ErrorBoundary>{areFontsReady && <RootNavigator launchLink={launchLink} />}</ErrorBoundary>
    </AppProviders>
  );
}
