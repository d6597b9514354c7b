import { describe, expect, it } from 'vitest';
import { createReading, createSeries } from '../../../support/timeOfDay.js';
import { InMemorySensor } from './inMemorySensor.js';

function getNotificationTimes(sensor: InMemorySensor) {
  return sensor.getAlerts('critical').map(alert => alert.notifiedAt);
}

describe('the alarm delay', () => {
  it('records the alert at once and holds back its push', () => {
    const sensor = new InMemorySensor({ alarmDelayMin: 15 });
    sensor.upload(createSeries('10:00', '10:14', 9, 1));
    expect(sensor.getAlerts()).toMatchObject([{ startedAt: '10:00', notifiedAt: null }]);
  });

  it('ends with the first out-of-range reading at or after it', () => {
    const sensor = new InMemorySensor({ alarmDelayMin: 15 });
    sensor.upload(createSeries('10:00', '10:10', 9));
    sensor.upload(createReading('10:15', 7.9));
    sensor.upload(createReading('10:20', 9));
    expect(getNotificationTimes(sensor)).toEqual(['10:20']);
  });

  it('keeps a shorter excursion silent', () => {
    const sensor = new InMemorySensor({ alarmDelayMin: 15 });
    sensor.upload(createSeries('10:00', '10:10', 9), createSeries('10:15', '11:00', 5));
    expect(getNotificationTimes(sensor)).toEqual([null]);
  });

  it('never applies to a temperature below the minimum', () => {
    const sensor = new InMemorySensor({ alarmDelayMin: 15 });
    sensor.upload(createReading('10:00', 1));
    expect(getNotificationTimes(sensor)).toEqual(['10:00']);
  });

  it('applies to a humidity below the minimum', () => {
    const sensor = new InMemorySensor({ alarmDelayMin: 15, humMin: 35, humMax: 65 });
    sensor.upload(createReading('10:00', { humidity: 20 }));
    expect(getNotificationTimes(sensor)).toEqual([null]);
  });

  it('counts from a late reading that moves the start', () => {
    const sensor = new InMemorySensor({ alarmDelayMin: 15 });
    sensor.upload(createReading('10:20', 9));
    sensor.upload(createReading('10:00', 9));
    expect(getNotificationTimes(sensor)).toEqual(['10:20']);
  });
});

describe('an excursion that is already over', () => {
  function createExcursion(hour: string, temperature = 9) {
    return [
      createReading(`${hour}:00`, temperature),
      ...createSeries(`${hour}:05`, `${hour}:55`, 5),
    ];
  }

  function createSensorWithPastAlarm() {
    const sensor = new InMemorySensor();
    sensor.setTime('06:00');
    sensor.upload(createExcursion('01'));
    return sensor;
  }

  it('sounds once', () => {
    const sensor = createSensorWithPastAlarm();
    sensor.upload(createReading('08:00', 5));
    expect(getNotificationTimes(sensor)).toEqual(['06:00']);
  });

  it('sounds only if it is the worst of its upload', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createExcursion('01', 9), createExcursion('02', -4), createExcursion('03', 12));
    expect(getNotificationTimes(sensor)).toEqual([null, '03:55', null]);
  });

  it('stays silent within an hour of the previous one', () => {
    const sensor = createSensorWithPastAlarm();
    sensor.setTime('06:59');
    sensor.upload(createExcursion('02'));
    expect(getNotificationTimes(sensor)).toEqual(['06:00', null]);
  });

  it('sounds an hour after the previous one', () => {
    const sensor = createSensorWithPastAlarm();
    sensor.setTime('07:00');
    sensor.upload(createExcursion('02'));
    expect(getNotificationTimes(sensor)).toEqual(['06:00', '07:00']);
  });

  it('does not silence an ongoing excursion within the hour', () => {
    const sensor = createSensorWithPastAlarm();
    sensor.upload(createReading('06:05', 9));
    expect(getNotificationTimes(sensor)).toEqual(['06:00', '06:05']);
  });

  it('does not silence a new excursion within the hour by absorbing it', () => {
    const sensor = createSensorWithPastAlarm();
    sensor.upload(createReading('05:45', 9), createReading('05:50', 5), createReading('06:00', 5));
    sensor.upload(createReading('05:55', 9), createReading('06:05', 9));
    expect(sensor.getAlerts().at(-1)).toMatchObject({ endedAt: null, notifiedAt: '06:05' });
  });

  it('sends no warning', () => {
    const sensor = new InMemorySensor();
    sensor.upload(createExcursion('01', 7.5));
    expect(sensor.getAlerts()).toMatchObject([{ severity: 'warning', notifiedAt: null }]);
  });
});
