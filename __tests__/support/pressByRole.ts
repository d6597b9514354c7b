import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a control, and lets the requests that it starts complete. */
export async function pressByRole(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
