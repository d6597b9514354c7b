import { createAlert } from '~dev/api/fixtures/alerts';
import { buildAlertTimeline } from '~/features/Alert/alertTimeline';

const startedAt = '2027-01-10T10:00:00.000Z';

describe('buildAlertTimeline', () => {
  it('orders events by time', () => {
    const alert = createAlert({
      startedAt,
      endedAt: '2027-01-10T10:20:00.000Z',
      endReason: 'recovered',
      acknowledgedAt: '2027-01-10T10:40:00.000Z',
      resolvedAt: '2027-01-10T10:30:00.000Z',
    });
    expect(buildAlertTimeline(alert).map(({ type }) => type)).toEqual([
      'raised',
      'ended',
      'resolved',
      'acknowledged',
    ]);
  });

  it('merges consecutive reminders into one entry', () => {
    const events = ['10:15', '10:30', '10:45'].map(time => ({
      type: 'sounded_again' as const,
      at: `2027-01-10T${time}:00.000Z`,
    }));
    expect(buildAlertTimeline(createAlert({ startedAt, events }))).toEqual([
      { type: 'raised', at: startedAt },
      { type: 'sounded_again', at: '2027-01-10T10:45:00.000Z', repeatCount: 3 },
    ]);
  });
});
