import { describe, expect, it } from 'vitest';
import { createReading, createSeries } from '../../../support/timeOfDay.js';
import { InMemorySensor } from './inMemorySensor.js';

function createChangedSensor(temperature: number, tempMax: number) {
  const sensor = new InMemorySensor();
  sensor.upload(createReading('10:00', temperature));
  sensor.setTime('10:04');
  sensor.changeLimits({ tempMax });
  return sensor;
}

describe('a change of limits', () => {
  it('updates the state of the newest reading', () => {
    expect(createChangedSensor(6, 5).snapshot.status.readingState).toBe('danger');
  });

  it('opens and sounds an alert for a newest reading that is now out of range', () => {
    expect(createChangedSensor(6, 5).getAlerts()).toMatchObject([
      { severity: 'critical', startedAt: '10:04', value: 6, threshold: 5, notifiedAt: '10:04' },
    ]);
  });

  it('ends an alert whose value is now in range, with the reason limits_changed', () => {
    expect(createChangedSensor(9, 12).getAlerts()).toMatchObject([
      { endedAt: '10:04', endReason: 'limits_changed', resolvedAt: null },
    ]);
  });

  it('keeps an alert whose value is still out of range', () => {
    expect(createChangedSensor(15, 12).getAlerts()).toMatchObject([{ endedAt: null }]);
  });

  it('does not end an alert that is already in its recovery', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:00', 9), createReading('10:05', 7.9));
    sensor.changeLimits({ cautionMargin: 0.5 });
    expect(sensor.getAlerts()).toMatchObject([{ endedAt: null }]);
  });

  it('does not count as a reading towards a resolution', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:00', 9), createReading('10:05', 5));
    sensor.setTime('10:20');
    sensor.changeLimits({ tempMax: 12 });
    expect(sensor.getAlerts()).toMatchObject([{ resolvedAt: null }]);
  });

  it('opens nothing for a sensor without readings', () => {
    const sensor = new InMemorySensor();
    sensor.changeLimits({ tempMax: 5 });
    expect(sensor.snapshot).toMatchObject({ alerts: [], status: { readingState: null } });
  });

  it('ends the humidity offline alert when it removes the humidity limits', () => {
    const sensor = new InMemorySensor({ humMin: 35, humMax: 65 });
    sensor.upload(createSeries('10:00', '10:30', 5));
    sensor.changeLimits({ humMin: null, humMax: null });
    sensor.upload(createSeries('10:35', '10:45', 5));
    expect(sensor.getAlerts()).toMatchObject([
      { endReason: 'limits_changed', resolvedAt: '10:45' },
    ]);
  });
});

describe('a reading from before a change of limits', () => {
  it('gets an alert by the earlier limits, which ends at the change', () => {
    const sensor = createChangedSensor(5, 12);
    sensor.upload(createReading('10:02', 9));
    expect(sensor.getAlerts()).toMatchObject([
      { startedAt: '10:02', threshold: 8, endedAt: '10:04', endReason: 'limits_changed' },
    ]);
  });

  it('gets no alert by the later limits', () => {
    const sensor = createChangedSensor(3.5, 5);
    sensor.upload(createReading('09:55', 6));
    expect(sensor.getAlerts()).toEqual([]);
  });

  it('opens no second alert beside the one that the change ended', () => {
    const sensor = createChangedSensor(9, 12);
    sensor.upload(createReading('10:02', 10));
    expect(sensor.getAlerts()).toMatchObject([{ peakValue: 10, endedAt: '10:04' }]);
  });

  it('does not end the alert of a newest reading that has the time of two changes', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:00', 12));
    sensor.changeLimits({ tempMax: 4 });
    sensor.changeLimits({ tempMax: 8 });
    sensor.upload(createReading('09:55', 6));
    expect(sensor.getAlerts()).toMatchObject([{ endedAt: null }]);
  });

  it('sounds by the current limits when it is the newest reading', () => {
    const sensor = createChangedSensor(3.5, 5);
    sensor.upload(createReading('10:02', 6));
    expect(sensor.getAlerts()).toMatchObject([
      { severity: 'critical', startedAt: '10:04', endedAt: null, notifiedAt: '10:04' },
    ]);
  });
});
