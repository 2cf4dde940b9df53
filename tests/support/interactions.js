import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the control with `role` and the accessible `name`, then presses it. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl('button', name);
}
