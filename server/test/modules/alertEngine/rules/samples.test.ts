import { describe, expect, it } from 'vitest';
import { createReading, createSeries } from '../../../support/timeOfDay.js';
import { InMemorySensor } from './inMemorySensor.js';

const HUMIDITY_LIMITS = { humMin: 35, humMax: 65 };

describe('humidity alerts', () => {
  it('are independent of temperature alerts', () => {
    const sensor = new InMemorySensor(HUMIDITY_LIMITS);
    sensor.upload(createReading('10:00', { temperature: 9, humidity: 70 }));
    sensor.upload(createSeries('10:05', '10:15', { temperature: 5, humidity: 70 }));
    expect(sensor.getAlerts()).toMatchObject([
      { metric: 'temperature', resolvedAt: '10:15' },
      { metric: 'humidity', severity: 'critical', threshold: 65, endedAt: null },
    ]);
  });

  it('never open without humidity limits', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:00', { humidity: 100 }), createSeries('10:05', '12:00', 5));
    expect(sensor.getAlerts()).toEqual([]);
  });

  it('do not recover through readings without humidity', () => {
    const sensor = new InMemorySensor(HUMIDITY_LIMITS);
    sensor.upload(createReading('10:00', { humidity: 70 }), createSeries('10:05', '10:30', 5));
    expect(sensor.getAlerts()).toMatchObject([{ severity: 'critical', endedAt: null }]);
  });

  it('recover when only every other reading has a humidity', () => {
    const sensor = new InMemorySensor(HUMIDITY_LIMITS);
    sensor.upload(createReading('10:00', { humidity: 70 }));
    sensor.upload(
      createSeries('10:05', '10:15', 5, 10),
      createSeries('10:10', '10:20', { humidity: 50 }, 10)
    );
    expect(sensor.getAlerts()).toMatchObject([{ endedAt: '10:10' }]);
  });

  it('are replaced by one offline alert once humidity has been missing for offlineAfterMin', () => {
    const sensor = new InMemorySensor(HUMIDITY_LIMITS);
    sensor.upload(createReading('10:00', { humidity: 70 }), createSeries('10:05', '11:00', 5));
    expect(sensor.getAlerts()).toMatchObject([
      { severity: 'critical', endedAt: '10:35', endReason: 'humidity_missing' },
      {
        severity: 'offline',
        metric: 'humidity',
        lastReadingAt: '10:00',
        startedAt: '10:35',
        notifiedAt: '11:00',
      },
    ]);
  });

  it('do not take one reading without humidity after a gap for a missing probe', () => {
    const sensor = new InMemorySensor(HUMIDITY_LIMITS);
    sensor.upload(createReading('08:00', { humidity: 50 }), createReading('10:00', 5));
    expect(sensor.getAlerts()).toEqual([]);
  });

  it('end the offline alert at the first humidity, and resolve it 10 min later', () => {
    const sensor = new InMemorySensor(HUMIDITY_LIMITS);
    sensor.upload(createSeries('10:00', '10:30', 5));
    sensor.upload(createSeries('10:35', '10:45', { humidity: 50 }));
    expect(sensor.getAlerts()).toMatchObject([{ endedAt: '10:35', resolvedAt: '10:45' }]);
  });
});
