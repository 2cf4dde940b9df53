import { act, renderHook, waitFor } from '@testing-library/react-native';

import { AdaptersProvider } from '../../src/context/AdaptersContext';
import { ThemeProvider, useTheme, useThemePreference } from '../../src/context/ThemeContext';

const appearance = { setThemePreference: jest.fn() };

function Providers({ children }) {
  return (
    <AdaptersProvider adapters={{ appearance }}>
      <ThemeProvider>{children}</ThemeProvider>
    </AdaptersProvider>
  );
}

function renderThemeHooks() {
  const useThemeState = () => ({ ...useThemePreference(), isDark: useTheme().isDark });
  return renderHook(useThemeState, { wrapper: Providers });
}

test('choosing dark switches the theme', async () => {
  const { result } = renderThemeHooks();

  await act(() => result.current.setPreference('dark'));

  expect(result.current.isDark).toBe(true);
});

test('the preference also applies to what the system draws', async () => {
  const { result } = renderThemeHooks();

  await act(() => result.current.setPreference('dark'));

  expect(appearance.setThemePreference).toHaveBeenLastCalledWith('dark');
});

test('the preference is restored after a restart', async () => {
  const firstRun = renderThemeHooks();
  await act(() => firstRun.result.current.setPreference('dark'));
  firstRun.unmount();

  const { result } = renderThemeHooks();

  await waitFor(() => expect(result.current.preference).toBe('dark'));
});
