import { screen } from '@testing-library/react-native';

import { createAlertPush, createTestPush } from '~dev/api/fixtures/pushes';
import { renderWithStore } from '~tests/support/renderApp';
import type { TestApp } from '~tests/support/startStore';
import type { Language } from '~/common/translations/languages';
import type { Ring } from '~/features/Alarm/Ring';
import { RingingView } from '~/ui/components/alarm/RingingView';

function renderRings(rings: Ring[], language?: Language): Promise<TestApp> {
  return renderWithStore(<RingingView rings={rings} onOpen={jest.fn()} />, { language });
}

describe('RingingView', () => {
  it.each(['Door side', 'Vaccine cold room', 'Central Warehouse', '10.4 °C', /limit of 8 °C/])(
    'shows %s for a critical alert',
    async text => {
      await renderRings([createAlertPush('critical')]);
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  );

  it.each([
    ['Too warm', createAlertPush('critical')],
    ['Too cold', createAlertPush('critical', { direction: 'below' })],
    ['Too humid', createAlertPush('critical', { metric: 'humidity' })],
    ['Too dry', createAlertPush('critical', { metric: 'humidity', direction: 'below' })],
    ['Not reporting', createAlertPush('offline')],
    ['No humidity readings', createAlertPush('offline', { metric: 'humidity' })],
    ['Was too warm', createAlertPush('critical', { endedAt: '2027-01-10T03:00:00Z' })],
    ['Test alarm', createTestPush()],
  ])('has the heading "%s"', async (name, ring) => {
    await renderRings([ring]);
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('shows humidity as a percentage', async () => {
    await renderRings([createAlertPush('critical', { metric: 'humidity', value: 82 })]);
    expect(screen.getByText('82%')).toBeOnTheScreen();
  });

  it('shows the period of an excursion that is over', async () => {
    const times = { startedAt: '2027-01-10T02:00', endedAt: '2027-01-10T03:00' };
    await renderRings([createAlertPush('critical', { ...times, sentAt: '2027-01-10T06:00' })]);
    expect(screen.getByText('From 02:00 to 03:00')).toBeOnTheScreen();
  });

  it('puts an ongoing excursion before a test and a sensor that is not reporting', async () => {
    await renderRings([createTestPush(), createAlertPush('offline'), createAlertPush('critical')]);
    expect(screen.getByRole('heading', { name: 'Too warm' })).toBeOnTheScreen();
  });

  it('counts all other alarms and lists three of them', async () => {
    const otherRings = Array.from({ length: 200 }, (_, index) =>
      createAlertPush('offline', { alertId: `alert-${index}` })
    );
    await renderRings([createAlertPush('critical'), ...otherRings]);
    expect(screen.getByText('200 more alarms')).toBeOnTheScreen();
    expect(screen.getAllByText('Upper rack')).toHaveLength(3);
  });

  it('isolates a negative value as left-to-right in Arabic', async () => {
    await renderRings([createAlertPush('critical', { value: -0.4, direction: 'below' })], 'ar');
    expect(screen.getByText('\u2066−0.4 °C\u2069')).toBeOnTheScreen();
  });
});
