import { describe, expect, it } from 'vitest';
import { getReadingState, getStateCause } from '../../../src/modules/sensor/sensorState.js';

const LIMITS = { tempMin: 2, tempMax: 8, humMin: 35, humMax: 65, cautionMargin: 1 };

describe('getReadingState', () => {
  it.each([
    [1.99, 'danger'],
    [2, 'caution'],
    [3, 'caution'],
    [3.01, 'normal'],
    [6.99, 'normal'],
    [7, 'caution'],
    [8, 'caution'],
    [8.01, 'danger'],
  ])('classifies %s °C as %s', (temperature, expectedState) => {
    expect(getReadingState({ temperature, humidity: null }, LIMITS)).toBe(expectedState);
  });

  it('compares in hundredths, so that 7.3 is exactly 1 below 8.3', () => {
    const limits = { ...LIMITS, tempMax: 8.3 };
    expect(getReadingState({ temperature: 7.3, humidity: null }, limits)).toBe('caution');
  });

  it.each([
    [63.99, 'normal'],
    [64, 'caution'],
    [65.01, 'danger'],
  ])('classifies a humidity of %s as %s', (humidity, expectedState) => {
    expect(getReadingState({ temperature: 5, humidity }, LIMITS)).toBe(expectedState);
  });

  it('applies a humidity limit that is set alone', () => {
    const limits = { ...LIMITS, humMin: null };
    expect(getReadingState({ temperature: 5, humidity: 70 }, limits)).toBe('danger');
  });
});

describe('getStateCause', () => {
  it('names the metric with the worse state', () => {
    expect(getStateCause({ temperature: 7.5, humidity: 20 }, LIMITS)).toEqual({
      state: 'danger',
      metric: 'humidity',
      direction: 'below',
      threshold: 35,
    });
  });
});
