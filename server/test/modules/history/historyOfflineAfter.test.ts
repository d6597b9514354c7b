import { describe, expect, it } from 'vitest';
import { getAdminResult } from '../../support/adminCli.js';
import { useTestServer } from '../../support/testServer.js';
import { formatIsoTime } from '../../support/timeOfDay.js';
import { createHistoryFixture } from './historyFixture.js';

const server = useTestServer();

interface Change {
  time: string;
  fromMin: number;
  toMin: number;
}

/** Returns the history of 06:00 to 11:00, of a sensor that was created at 00:00. */
async function getHistoryAfterChange(readingTimes: string[], { time, fromMin, toMin }: Change) {
  server.clock.setTime(formatIsoTime('00:00'));
  const readings = readingTimes.map(time => ({ at: formatIsoTime(time), temperature: 5 }));
  const { sensor, getHistory } = await createHistoryFixture(server, readings, {
    offlineAfterMin: fromMin,
  });
  server.clock.setTime(formatIsoTime(time));
  await getAdminResult(server, `sensor set-limits ${sensor.id}`, { 'offline-after-min': toMin });
  server.clock.setTime(formatIsoTime('12:00'));
  return getHistory({ from: formatIsoTime('06:00') });
}

describe('a change of offlineAfterMin in GET /sensors/{id}/history', () => {
  it.each([
    { title: 'raised after it', change: { time: '11:30', fromMin: 30, toMin: 600 } },
    { title: 'raised during it', change: { time: '06:10', fromMin: 30, toMin: 600 } },
    { title: 'lowered during it', change: { time: '06:10', fromMin: 600, toMin: 30 } },
  ])('reports a gap when the value was $title', async ({ change }) => {
    const { gaps } = await getHistoryAfterChange(['06:00', '06:05', '11:00'], change);

    expect(gaps).toEqual([{ from: formatIsoTime('06:10'), to: formatIsoTime('11:00') }]);
  });

  it('adds no gap to the time before the value was lowered', async () => {
    const change = { time: '11:30', fromMin: 600, toMin: 30 };

    expect((await getHistoryAfterChange(['06:00', '11:00'], change)).gaps).toEqual([]);
  });

  it('limits the duration before a gap to the lowered value', async () => {
    const change = { time: '10:10', fromMin: 600, toMin: 30 };

    const { gaps } = await getHistoryAfterChange(['06:00', '10:00', '11:00'], change);

    expect(gaps).toEqual([{ from: formatIsoTime('10:30'), to: formatIsoTime('11:00') }]);
  });

  it('is not listed as a change of limits', async () => {
    const change = { time: '08:00', fromMin: 30, toMin: 60 };

    expect((await getHistoryAfterChange([], change)).limits).toHaveLength(1);
  });
});
