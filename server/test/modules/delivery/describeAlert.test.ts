import { describe, expect, it } from 'vitest';
import type { AlertFacts } from '../../../src/modules/delivery/alertFacts.js';
import { describeAlert, type TextSettings } from '../../../src/modules/delivery/describeAlert.js';
import { ALERT_FACTS } from '../../support/pushFixtures.js';
import { TEST_START_TIME } from '../../support/testClock.js';

function getText(alert: Partial<AlertFacts>, settings: Partial<TextSettings> = {}) {
  const { title, sentence, location } = describeAlert(
    { ...ALERT_FACTS, ...alert },
    { locale: 'en', timeZone: 'UTC', ...settings },
    TEST_START_TIME
  );
  return { title, sentence: sentence.replaceAll('\u00A0', ' '), location };
}

const lastReadingAt = new Date('2027-01-10T11:29:00Z');
const offline = {
  severity: 'offline',
  direction: null,
  value: null,
  threshold: null,
  lastReadingAt,
} as const;

describe('describeAlert', () => {
  it.each<[string, Partial<AlertFacts>, string]>([
    [
      'Too cold',
      { direction: 'below', value: -0.4, threshold: 2 },
      'Fell to −0.4 °C. Below the 2 °C limit since 12:00.',
    ],
    [
      'Getting warm',
      { severity: 'warning', value: 7.5 },
      'Reached 7.5 °C. Close to the 8 °C limit since 12:00.',
    ],
    [
      'Too humid',
      { metric: 'humidity', value: 72, threshold: 60 },
      'Reached 72%. Above the 60% limit since 12:00.',
    ],
    [
      'Battery low',
      { severity: 'warning', metric: 'battery', value: 14 },
      'The battery is down to 14%. Charge or replace it.',
    ],
    [
      'Not reporting',
      { ...offline, metric: 'connectivity' },
      'No readings since 11:29. Check its power and connection.',
    ],
    [
      'No humidity readings',
      { ...offline, metric: 'humidity' },
      'No humidity readings since 11:29. Check the probe.',
    ],
  ])('words "%s"', (title, alert, sentence) => {
    expect(getText(alert)).toMatchObject({ title: `${title}: Door side`, sentence });
  });

  it('uses the past tense once the alert has ended', () => {
    const startedAt = new Date('2027-01-10T02:00:00Z');
    const endedAt = new Date('2027-01-10T03:00:00Z');
    expect(getText({ startedAt, endedAt })).toMatchObject({
      title: 'Was too warm: Door side',
      sentence: 'Reached 9.4 °C. Was above the 8 °C limit from 02:00 to 03:00.',
    });
  });

  it('keeps the hundredths that put a value over its limit', () => {
    expect(getText({ value: 8.04 }).sentence).toContain('8.04 °C');
  });

  it("shows times in the device's time zone", () => {
    expect(getText({}, { timeZone: 'Africa/Cairo' }).sentence).toContain('since 14:00');
  });

  it("adds the date to a time that is not on the device's current day", () => {
    const startedAt = new Date('2027-01-10T04:00:00Z');
    expect(getText({ startedAt }, { timeZone: 'America/New_York' }).sentence).toContain(
      'since 9 Jan 23:00'
    );
  });

  it('dates both ends of an excursion that began on an earlier day', () => {
    const alert = { startedAt: new Date('2027-01-09T22:00:00Z'), endedAt: TEST_START_TIME };
    expect(getText(alert).sentence).toContain('from 9 Jan 22:00 to 10 Jan 12:00');
  });

  it('isolates Western digits with their signs in Arabic', () => {
    const alert = { value: -0.4, threshold: -15, startedAt: new Date('2027-01-09T23:00:00Z') };
    expect(getText(alert, { locale: 'ar' }).sentence).toBe(
      'بلغت \u2066−0.4 °C\u2069، وهي فوق الحد \u2066−15 °C\u2069 منذ 9 يناير \u206623:00\u2069.'
    );
  });

  it('keeps an Arabic line right-to-left when its names are Latin', () => {
    expect(getText({}, { locale: 'ar' }).location).toBe(
      '\u200F\u2068Vaccine cold room\u2069 · \u2068Central Warehouse\u2069'
    );
  });
});
