import { screen } from '@testing-library/react-native';

import { pressByRole } from './pressByRole';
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

/** Generates a report of 24 h, and waits for its preview. */
export async function generateReport(): Promise<void> {
  await pressByRole('radio', '24 h');
  await pressByRole('button', 'Generate');
  await screen.findByRole('button', { name: 'Print' });
}
