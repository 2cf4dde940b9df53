import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';

/**
 * Intercepts every navigation action that removes the screen of `form`, while `isEnabled` is true.
 * The action proceeds if `canLeave(action)` resolves to true. During a submit it waits instead, and
 * proceeds only after a success, so that a failure shows its error beside the input.
 */
export function useRemovalGuard(form, { isEnabled = true, canLeave }) {
  const navigation = useNavigation();
  const { key } = useRoute();

  usePreventRemove(isEnabled, async ({ data: { action } }) => {
    const isAllowed = await (form.getRunningSubmit() ?? canLeave(action));
    // A back press and the submit handler's own navigation can wait together. Only one may proceed.
    const isInStack = navigation.getState().routes.some((route) => route.key === key);
    if (isAllowed && isInStack) navigation.dispatch(action);
  });
}
