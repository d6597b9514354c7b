import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';
import type { LaunchOptions, TestApp } from './startStore';

/** Opens the Reports tab with "Door side" selected. */
export async function renderFilledForm(options: LaunchOptions = {}): Promise<TestApp> {
  const app = await renderApp({
    ...options,
    tab: { name: 'Reports', params: { sensorId: 'sensor-1' } },
  });
  await screen.findByRole('button', { name: 'Sensors: Door side' });
  return app;
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Generates a report of 24 h, and waits for its preview. */
export async function generateReport(): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name: '24 h' }));
  await pressButton('Generate');
  await screen.findByRole('button', { name: 'Print' });
}
