import { describe, expect, it } from 'vitest';
import { createReading, createSeries } from '../../../support/timeOfDay.js';
import { InMemorySensor } from './inMemorySensor.js';

describe('the battery warning', () => {
  it('opens at 15% and not at 16%', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:00', { battery: 16 }), createReading('10:05', { battery: 15 }));
    expect(sensor.getAlerts()).toMatchObject([
      { severity: 'warning', metric: 'battery', startedAt: '10:05', notifiedAt: '10:05' },
    ]);
  });

  it('stays one alert up to 20%', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:00', { battery: 15 }));
    sensor.upload(createSeries('10:05', '10:30', { battery: 20 }));
    sensor.upload(createReading('10:35', { battery: 12 }));
    expect(sensor.getAlerts()).toMatchObject([{ endedAt: null, value: 15, peakValue: 12 }]);
  });

  it('resolves at the first reading above 20%', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:00', { battery: 10 }), createReading('10:01', { battery: 21 }));
    expect(sensor.getAlerts()).toMatchObject([{ endedAt: '10:01', resolvedAt: '10:01' }]);
  });
});

describe('the connectivity alert', () => {
  function createOfflineSensor() {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('06:00', 5));
    sensor.setTime('12:00');
    sensor.checkOffline();
    return sensor;
  }

  it('starts at the deadline and names the reading before it', () => {
    expect(createOfflineSensor().getAlerts()).toMatchObject([
      { severity: 'offline', startedAt: '06:30', lastReadingAt: '06:00', notifiedAt: '12:00' },
    ]);
  });

  it('ends with the first reading within offlineAfterMin of now', () => {
    const sensor = createOfflineSensor();
    sensor.upload(createSeries('06:05', '11:35', 5));
    expect(sensor.getAlerts()).toMatchObject([{ endedAt: '11:30', resolvedAt: null }]);
  });

  it('resolves after 10 min of reporting, whatever the values', () => {
    const sensor = createOfflineSensor();
    sensor.upload(createSeries('12:00', '12:10', 9));
    expect(sensor.getAlerts('offline')).toMatchObject([{ endedAt: '12:00', resolvedAt: '12:10' }]);
  });

  it('does not count a gap as reporting', () => {
    const sensor = createOfflineSensor();
    sensor.upload(createReading('12:00', 5));
    sensor.upload(createReading('12:31', 5));
    expect(sensor.getAlerts()).toMatchObject([{ resolvedAt: null }]);
  });

  it('never ends before it started', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:00', 5));
    sensor.setTime('10:31');
    sensor.checkOffline();
    sensor.upload(createReading('10:05', 5));
    expect(sensor.getAlerts()).toMatchObject([{ startedAt: '10:30', endedAt: '10:30' }]);
  });
});
