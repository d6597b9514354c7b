import { describe, expect, it } from 'vitest';
import { createReading, createSeries } from '../../../support/timeOfDay.js';
import { InMemorySensor } from './inMemorySensor.js';

describe('a late out-of-range reading', () => {
  it('raises the peak of the alert that covers it', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createSeries('10:00', '10:10', 9));
    sensor.upload(createReading('10:02', 14));
    expect(sensor.getAlerts()).toMatchObject([{ startedAt: '10:00', value: 9, peakValue: 14 }]);
  });

  it('moves the start of the next alert when no recovery lies between them', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:05', 5), createReading('10:10', 9));
    sensor.upload(createReading('10:00', 8.5));
    expect(sensor.getAlerts()).toMatchObject([{ startedAt: '10:00', value: 8.5, endedAt: null }]);
  });

  it('moves the end of the previous alert when no recovery lies between them', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:00', 9), createSeries('10:05', '10:30', 5));
    sensor.upload(createReading('10:12', 9));
    expect(sensor.getAlerts()).toMatchObject([{ startedAt: '10:00', endedAt: '10:15' }]);
  });

  it('gets an alert of its own when a recovery lies between them', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:00', 9), createSeries('10:05', '11:00', 5));
    sensor.upload(createReading('10:17', 10));
    expect(sensor.getAlerts()).toMatchObject([
      { startedAt: '10:00', endedAt: '10:05' },
      { startedAt: '10:17', endedAt: '10:20', resolvedAt: '10:30' },
    ]);
  });

  it('does not merge the two alerts whose recovery it interrupts', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:00', 9), createSeries('10:05', '10:15', 5));
    sensor.upload(createReading('10:20', 9));
    sensor.upload(createReading('10:12', 9));
    expect(sensor.getAlerts()).toMatchObject([
      { startedAt: '10:00', endedAt: '10:15' },
      { startedAt: '10:20', endedAt: null },
    ]);
  });

  it('gets an alert of its own inside an alert of the opposite limit', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createSeries('10:00', '10:10', 9));
    sensor.upload(createReading('10:02', -1));
    expect(sensor.getAlerts()).toMatchObject([
      { direction: 'above', endedAt: null },
      { direction: 'below', startedAt: '10:02', endedAt: '10:05' },
    ]);
  });

  it('restarts the recovery of the ongoing alert', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:00', 9), createSeries('10:05', '10:10', 5));
    sensor.upload(createReading('10:07', 9));
    sensor.upload(createSeries('10:15', '10:20', 5));
    expect(sensor.getAlerts()).toMatchObject([{ endedAt: '10:10' }]);
  });

  it('opens an ongoing alert, which ends the warning, while no recovery follows it', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createSeries('10:00', '10:05', 7.5));
    sensor.upload(createReading('10:02', 9));
    expect(sensor.getAlerts()).toMatchObject([
      { severity: 'warning', endedAt: '10:02', endReason: 'became_critical' },
      { severity: 'critical', endedAt: null, notifiedAt: '10:05' },
    ]);
  });

  it('gets an ended alert when the loaded readings stop short of the newest one', () => {
    const sensor = new InMemorySensor({}, 2);
    sensor.upload(createSeries('02:00', '10:00', 5, 60));
    sensor.upload(createReading('01:00', 9));
    expect(sensor.getAlerts()).toMatchObject([{ startedAt: '01:00', endedAt: '02:00' }]);
  });
});

describe('late in-range readings', () => {
  it('leave the status to the newest reading', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:10', 9));
    sensor.upload(createReading('10:00', 5));
    expect(sensor.snapshot.status).toMatchObject({ temperature: 9, readingState: 'danger' });
  });

  it('end and resolve an alert whose recovery they complete', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('10:00', 9), createReading('11:00', 5));
    sensor.upload(createSeries('10:05', '10:15', 5));
    expect(sensor.getAlerts()).toMatchObject([{ endedAt: '10:05', resolvedAt: '10:15' }]);
  });

  it('move the end of an alert to the earlier recovery that they show', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('02:00', 9), createSeries('06:00', '06:10', 5));
    sensor.upload(createSeries('03:00', '03:10', 5));
    expect(sensor.getAlerts()).toMatchObject([{ startedAt: '02:00', endedAt: '03:00' }]);
  });

  it('never end an alert before its newest out-of-range reading', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createReading('02:00', 9), createReading('06:00', 9));
    sensor.upload(createSeries('03:00', '04:00', 5));
    expect(sensor.getAlerts()).toMatchObject([{ startedAt: '02:00', endedAt: null }]);
  });
});
