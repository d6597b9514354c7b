import { MINUTE_MS, type Clock } from '../../src/clock.js';

export const TEST_START_TIME = new Date('2027-01-10T12:00:00Z');

export class TestClock implements Clock {
  private time = TEST_START_TIME;

  now() {
    return this.time;
  }

  setTime(time: Date | string) {
    this.time = new Date(time);
  }

  advanceMinutes(minutes: number) {
    this.time = new Date(this.time.getTime() + minutes * MINUTE_MS);
  }
}
