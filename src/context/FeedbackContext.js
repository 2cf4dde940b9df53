import * as Haptics from 'expo-haptics';
import { createContext, useCallback, useContext, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '../components/Common/ConfirmDialog';
import { Snackbar } from '../components/Common/Snackbar';

const FeedbackContext = createContext(null);

export function FeedbackProvider({ children }) {
  const [snackbar, setSnackbar] = useState(null);
  const [confirmation, setConfirmation] = useState(null);
  const resolveConfirmationRef = useRef(null);

  const showSnackbar = useCallback((message, { tone = 'success', action } = {}) => {
    // Haptics mark the result of an action. An info message may come without one.
    if (tone !== 'info') {
      Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    }
    setSnackbar((previous) => ({ id: (previous?.id ?? 0) + 1, message, tone, action }));
  }, []);

  const hideSnackbar = useCallback(() => setSnackbar(null), []);

  const confirm = useCallback((options) => {
    // On iOS the keyboard would stay open and cover the dialog's buttons.
    Keyboard.dismiss();
    // A second call replaces the open dialog, whose caller must not wait forever.
    resolveConfirmationRef.current?.(false);
    setConfirmation(options);
    return new Promise((resolve) => {
      resolveConfirmationRef.current = resolve;
    });
  }, []);

  function closeConfirmation(isConfirmed) {
    setConfirmation(null);
    resolveConfirmationRef.current(isConfirmed);
  }

  const value = useMemo(() => ({ showSnackbar, confirm }), [showSnackbar, confirm]);

  return (
    <FeedbackContext value={value}>
      {children}
      {confirmation && <ConfirmDialog {...confirmation} onClose={closeConfirmation} />}
      {snackbar && <Snackbar key={snackbar.id} {...snackbar} onDismiss={hideSnackbar} />}
    </FeedbackContext>
  );
}

/**
 * Returns `showSnackbar(message, { tone, action })`. `tone` is 'success' (default), 'info' or
 * 'error'; `action` is `{ label, onPress }`.
 */
export function useSnackbar() {
  return useContext(FeedbackContext).showSnackbar;
}

/**
 * Returns `confirm({ title, message, confirmLabel, cancelLabel, hasCancelButton, isDestructive,
 * alternative })`, which resolves to true only for the confirm button. `alternative` is an optional
 * third action, `{ label, onPress }`.
 */
export function useConfirm() {
  return useContext(FeedbackContext).confirm;
}
