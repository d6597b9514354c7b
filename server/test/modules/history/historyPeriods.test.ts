import { beforeAll, describe, expect, it } from 'vitest';
import { createSteadyReadings } from '../../support/storedRecords.js';
import { useTestServer } from '../../support/testServer.js';
import { formatIsoTime } from '../../support/timeOfDay.js';
import {
  createHistoryFixture,
  createReadings,
  listDurationsMin,
  sumTemperatureField,
} from './historyFixture.js';

const server = useTestServer();

const CLOCK_CHANGE_DAYS = [
  { timeZone: 'Africa/Cairo', hourCount: 23, start: '2026-04-23T22:00Z', end: '2026-04-24T21:00Z' },
  { timeZone: 'Africa/Cairo', hourCount: 25, start: '2026-10-28T21:00Z', end: '2026-10-29T22:00Z' },
  {
    timeZone: 'Europe/London',
    hourCount: 25,
    start: '2026-10-24T23:00Z',
    end: '2026-10-26T00:00Z',
  },
  {
    timeZone: 'America/Havana',
    hourCount: 25,
    start: '2026-11-01T04:00Z',
    end: '2026-11-02T05:00Z',
  },
];

describe.each(CLOCK_CHANGE_DAYS)('a day of $hourCount hours in $timeZone', day => {
  const shiftByDays = (time: string, dayCount: number) =>
    new Date(Date.parse(time) + dayCount * 86_400_000).toISOString();
  const period = { from: shiftByDays(day.start, -1), to: shiftByDays(day.end, 1) };

  async function getDayHistory(resolution: string) {
    const readings = createSteadyReadings(period.from, period.to);
    const { getHistory } = await createHistoryFixture(server, readings);
    return getHistory({ ...period, resolution, timeZone: day.timeZone });
  }

  it('is one day bucket of that length, with each of its readings once', async () => {
    const { items } = await getDayHistory('day');

    expect(items[1]).toMatchObject({
      start: new Date(day.start).toISOString(),
      temperature: { count: day.hourCount * 12, durationMs: day.hourCount * 3_600_000 },
    });
  });

  it('has that many hour buckets', async () => {
    const history = await getDayHistory('hour');

    const fullHours = listDurationsMin(history).filter(durationMin => durationMin === 60);
    expect(fullHours).toHaveLength(24 + day.hourCount + 24);
  });
});

describe('time zones in GET /sensors/{id}/history', () => {
  it('aligns hours to a zone with a half-hour offset', async () => {
    const readings = createReadings({ '10:20': 5, '10:40': 5 });
    const { getHistory } = await createHistoryFixture(server, readings);

    const { items } = await getHistory({ resolution: 'hour', timeZone: 'Asia/Kolkata' });

    expect(items.map(({ start }) => start)).toEqual([
      formatIsoTime('09:30'),
      formatIsoTime('10:30'),
    ]);
  });

  it("splits a single reading's duration at midnight", async () => {
    const readings = createReadings({ '04:58': 5, '05:03': 5 });
    const { getHistory } = await createHistoryFixture(server, readings);

    const history = await getHistory({
      from: formatIsoTime('04:00'),
      timeZone: 'America/New_York',
    });

    expect(listDurationsMin(history)).toEqual([2, 3, 5]);
  });
});

describe('the period of GET /sensors/{id}/history', () => {
  it('may be 366 days and the hour of a clock change', async () => {
    const { requestHistory } = await createHistoryFixture(server, []);

    const response = await requestHistory({
      from: '2025-10-29T00:00:00+03:00',
      to: '2026-10-30T00:00:00+02:00',
    });

    expect(response.status).toBe(200);
  });

  it('may end at its start', async () => {
    const { getHistory } = await createHistoryFixture(server, createReadings({ '10:00': 5 }));

    const history = await getHistory({ to: formatIsoTime('10:00') });

    expect(history).toMatchObject({ items: [{ temperature: { count: 1 } }], gaps: [] });
  });

  it.each<{ title: string; query: Record<string, string>; field: string }>([
    { title: 'of 367 days', query: { from: '2026-01-08T11:00:00Z' }, field: 'to' },
    { title: 'that ends before it starts', query: { to: formatIsoTime('09:59') }, field: 'to' },
    { title: 'with an impossible date', query: { from: '2026-02-30T00:00:00Z' }, field: 'from' },
    { title: 'in an unknown time zone', query: { timeZone: 'Mars/Olympus' }, field: 'timeZone' },
  ])('is refused $title, naming the field', async ({ query, field }) => {
    const { requestHistory } = await createHistoryFixture(server, []);

    const response = await requestHistory(query);

    expect(response.body).toMatchObject({ status: 400, errors: [{ field }] });
  });
});

describe('8 days of 10-second readings in GET /sensors/{id}/history', () => {
  const period = { from: '2027-01-02T00:00:00Z', to: '2027-01-10T00:00:00Z' };

  let fixture: Awaited<ReturnType<typeof createHistoryFixture>>;

  beforeAll(async () => {
    fixture = await createHistoryFixture(
      server,
      createSteadyReadings(period.from, period.to, 1 / 6)
    );
  });

  it('are each counted once by hour', async () => {
    const history = await fixture.getHistory({ ...period, resolution: 'hour' });

    expect(sumTemperatureField(history, 'count')).toBe(69_121);
  });

  it('are refused as single readings with too_many_readings', async () => {
    const response = await fixture.requestHistory(period);

    expect(response.body).toMatchObject({ status: 422, code: 'too_many_readings' });
  });

  it('are returned as single readings for 7 of the days', async () => {
    const { items } = await fixture.getHistory({ ...period, from: '2027-01-03T00:00:00Z' });

    expect(items.length).toBe(60_481);
  });
});
