import * as SplashScreen from 'expo-splash-screen';
import { Component } from 'react';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { Stack } from './Stack';

/** Offers a retry after a render error, which would otherwise close a release build. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch() {
    // The error may come before the navigator has hidden the splash screen.
    SplashScreen.hide();
  }

  render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <Screen>
        <Stack grow justify="center">
          <ErrorState onRetry={() => this.setState({ hasFailed: false })} />
        </Stack>
      </Screen>
    );
  }
}
