import { describe, expect, it } from 'vitest';
import { createReading, createSeries } from '../../../support/timeOfDay.js';
import { InMemorySensor } from './inMemorySensor.js';

describe('a critical alert', () => {
  it('opens with the time, value and limit of the first out-of-range reading', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:00', 5), createReading('10:05', 1.5));
    expect(sensor.getAlerts()).toMatchObject([
      { severity: 'critical', startedAt: '10:05', value: 1.5, threshold: 2, direction: 'below' },
    ]);
  });

  it.each([
    { values: [9, 12, 10], peakValue: 12 },
    { values: [1, -3, 0], peakValue: -3 },
  ])('keeps the peak $peakValue beside the first value', ({ values, peakValue }) => {
    const sensor = new InMemorySensor();
    sensor.upload(values.map((value, index) => createReading(`10:0${index}`, value)));
    expect(sensor.getAlerts()).toMatchObject([{ value: values[0], peakValue }]);
  });

  it('is ongoing after 9 min inside the limits', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:00', 9), createSeries('10:01', '10:10', 5, 1));
    expect(sensor.getAlerts()).toMatchObject([{ endedAt: null }]);
  });

  it('ends at the first reading of 10 min inside the limits', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:00', 9), createSeries('10:05', '10:15', 8));
    expect(sensor.getAlerts('critical')).toMatchObject([
      { endedAt: '10:05', endReason: 'recovered', resolvedAt: null },
    ]);
  });

  it('restarts its recovery after another out-of-range reading', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:00', 9), createSeries('10:05', '10:10', 5));
    sensor.upload(createReading('10:15', 9), createSeries('10:20', '10:30', 5));
    expect(sensor.getAlerts()).toMatchObject([{ startedAt: '10:00', endedAt: '10:20' }]);
  });

  it('does not count a gap towards its recovery', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:00', 9), createReading('10:05', 5), createReading('10:36', 5));
    expect(sensor.getAlerts()).toMatchObject([{ endedAt: null, resolvedAt: null }]);
  });

  it('counts an interval of exactly offlineAfterMin towards its recovery', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:00', 9), createReading('10:05', 5), createReading('10:35', 5));
    expect(sensor.getAlerts()).toMatchObject([{ endedAt: '10:05' }]);
  });

  it('ends, and a new alert opens, when the opposite limit is crossed', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:00', 9), createReading('10:05', 1));
    expect(sensor.getAlerts()).toMatchObject([
      { direction: 'above', endedAt: '10:05', endReason: 'opposite_limit' },
      { direction: 'below', startedAt: '10:05', endedAt: null },
    ]);
  });

  it('is followed by a new alert at the next excursion, while it is still unresolved', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:00', 9), createSeries('10:05', '11:05', 7.5));
    sensor.upload(createReading('11:10', 12));
    expect(sensor.getAlerts('critical')).toMatchObject([
      { endedAt: '10:05', resolvedAt: null },
      { startedAt: '11:10', endedAt: null, notifiedAt: '11:10' },
    ]);
  });

  it('resolves after 10 min of normal readings, not of caution', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:00', 9), createSeries('10:05', '10:30', 7.5));
    sensor.upload(createSeries('10:35', '10:50', 5));
    expect(sensor.getAlerts('critical')).toMatchObject([{ endedAt: '10:05', resolvedAt: '10:45' }]);
  });
});

describe('a warning', () => {
  it('opens at a caution reading, with the nearer limit', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:00', 7.5));
    expect(sensor.getAlerts()).toMatchObject([
      { severity: 'warning', value: 7.5, threshold: 8, notifiedAt: '10:00' },
    ]);
  });

  it.each([
    { name: 'normal', otherValue: 6.9 },
    { name: 'caution at the other limit', otherValue: 2.5 },
  ])('stays one alert while the value alternates with $name', ({ otherValue }) => {
    const sensor = new InMemorySensor();
    sensor.upload(
      createSeries('10:00', '11:00', 7.1, 2),
      createSeries('10:01', '11:00', otherValue, 2)
    );
    expect(sensor.getAlerts()).toMatchObject([{ severity: 'warning', endedAt: null }]);
  });

  it('ends and resolves after 10 min of normal readings', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:00', 7.5), createSeries('10:05', '10:15', 5));
    expect(sensor.getAlerts()).toMatchObject([{ endedAt: '10:05', resolvedAt: '10:15' }]);
  });

  it('ends when the critical alert opens', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:00', 7.5), createReading('10:05', 9));
    expect(sensor.getAlerts('warning')).toMatchObject([
      { endedAt: '10:05', endReason: 'became_critical', resolvedAt: null },
    ]);
  });

  it('opens only once the critical alert has ended', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:00', 9), createSeries('10:05', '10:15', 7.5));
    expect(sensor.getAlerts('warning')).toMatchObject([{ startedAt: '10:15' }]);
  });
});
