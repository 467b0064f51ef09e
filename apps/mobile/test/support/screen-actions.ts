import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Waits until the control is enabled, then presses it. */
export async function pressButton(name: string | RegExp, role = 'button') {
  await waitFor(() => expect(screen.getByRole(role, { name })).toBeEnabled());
  fireEvent.press(screen.getByRole(role, { name }));
}

export async function pressMenuItem(name: string) {
  await pressButton('More options');
  await pressButton(name, 'menuitem');
}
