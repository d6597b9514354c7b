import { describe, expect, it } from 'vitest';
import { DEMO_DEVICES } from '../../dev/demo/demoFleet.js';
import { simulateReading } from '../../dev/simulator/climateModel.js';
import { MINUTE_MS } from '../../src/clock.js';
import { TEST_START_TIME } from '../support/testClock.js';

const AT_MS = TEST_START_TIME.getTime();

describe('simulateReading', () => {
  it('reports temperatures in tenths of a degree', () => {
    const previous = { at: AT_MS - MINUTE_MS, temperature: 10.55, humidity: 50 };

    const temperatures = DEMO_DEVICES.map(
      device => simulateReading(device, AT_MS, undefined, previous).temperature
    );

    expect(temperatures).toEqual(temperatures.map(value => Number(value.toFixed(1))));
  });

  it('closes a difference of 0.1 °C to the air within a minute', () => {
    for (const device of DEMO_DEVICES) {
      const air = simulateReading(device, AT_MS, undefined);
      const previous = { ...air, at: AT_MS - MINUTE_MS, temperature: air.temperature + 0.1 };

      expect(simulateReading(device, AT_MS, undefined, previous).temperature).toBe(air.temperature);
    }
  });
});
