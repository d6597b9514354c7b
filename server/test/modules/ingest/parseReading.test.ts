import { describe, expect, it } from 'vitest';
import { parseReading } from '../../../src/modules/ingest/parseReading.js';

const SENSOR_ID = crypto.randomUUID();
const NOW = Date.parse('2027-01-10T12:00:00Z');
const VALID = {
  at: '2027-01-10T11:30:00Z',
  temperature: 4.6,
  humidity: 52,
  battery: 88,
  signal: 3,
};

describe('parseReading', () => {
  it.each([null, 5, 'text', []])('rejects %j as not_an_object', input => {
    expect(parseReading(input, SENSOR_ID, NOW)).toBe('not_an_object');
  });

  it.each([
    [{ at: undefined }, 'invalid_time'],
    [{ at: '2027-01-10T11:30:00' }, 'invalid_time'],
    [{ at: '2026-02-30T11:30:00Z' }, 'invalid_time'],
    [{ at: NOW }, 'invalid_time'],
    [{ at: '2019-12-31T23:59:59Z' }, 'time_too_old'],
    [{ at: '2027-01-10T12:05:00.001Z' }, 'time_in_future'],
    [{ at: '2027-01-11T12:00:00Z', humidity: 200 }, 'time_in_future'],
    [{ temperature: undefined }, 'invalid_temperature'],
    [{ temperature: null }, 'invalid_temperature'],
    [{ temperature: '4.6' }, 'invalid_temperature'],
    [{ temperature: -100 }, 'temperature_fault'],
    [{ temperature: 85 }, 'temperature_fault'],
  ])('rejects %j as %s', (fields, reason) => {
    expect(parseReading({ ...VALID, ...fields }, SENSOR_ID, NOW)).toBe(reason);
  });

  it.each([
    { at: '2020-01-01T00:00:00Z' },
    { at: '2027-01-10T12:05:00Z' },
    { temperature: -99.99 },
    { temperature: 84.99 },
    { humidity: null },
    { humidity: undefined, battery: undefined, signal: undefined },
    { firmware: '2.1' },
  ])('accepts %j', fields => {
    const reading = parseReading({ ...VALID, ...fields }, SENSOR_ID, NOW);
    expect(reading).toHaveProperty('temperature');
    expect(reading).not.toHaveProperty('fieldReasons');
  });

  it.each([
    ['humidity', 100.1],
    ['humidity', '52'],
    ['battery', -1],
    ['battery', 87.5],
    ['signal', 5],
  ])('keeps the temperature when %s is %j', (field, value) => {
    expect(parseReading({ ...VALID, [field]: value }, SENSOR_ID, NOW)).toEqual({
      ...VALID,
      sensorId: SENSOR_ID,
      at: Date.parse(VALID.at),
      [field]: null,
      fieldReasons: [`invalid_${field}`],
    });
  });

  it('applies the offset of at', () => {
    const reading = parseReading({ ...VALID, at: '2027-01-10T13:30:00+02:00' }, SENSOR_ID, NOW);
    expect(reading).toHaveProperty('at', Date.parse('2027-01-10T11:30:00Z'));
  });

  it('rounds to hundredths', () => {
    const reading = parseReading(
      { ...VALID, temperature: 8.004, humidity: 52.346 },
      SENSOR_ID,
      NOW
    );
    expect(reading).toMatchObject({ temperature: 8, humidity: 52.35 });
  });
});
