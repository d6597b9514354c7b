import { DAY_MS, HOUR_MS } from '~/common/constants/time';
import { parsePeriod } from '~/features/History/History';
import type { SensorStatus } from '~/features/Sensor/Sensor';

import { MockProblem, type ApiMock } from '../ApiMock';
import { createHistory, createReadings } from '../fixtures/history';
import { createFleet, createSensorDetail, createSensorStatuses } from '../fixtures/sensors';

/** Serves `sensors`, each with readings of 4, 5 and 6 °C in turn for any period. */
export function mockSensorRoutes(apiMock: ApiMock, sensors = createSensorStatuses()): void {
  function getSensor(id: string): SensorStatus {
    const sensor = sensors.find(({ sensorId }) => sensorId === id);
    if (!sensor) throw new MockProblem(404, 'not_found');
    return sensor;
  }

  // Registered first, so that the fixed paths under /sensors take precedence over it.
  apiMock.on('get', '/sensors/{id}', ({ path }) => createSensorDetail(getSensor(path.id)));
  apiMock.on('get', '/sensors/status', () => createFleet(sensors));
  apiMock.on('get', '/sensors/retired', () => ({ items: [] }));

  apiMock.on('get', '/sensors/sparklines', ({ query }) => {
    const from = Date.now() - DAY_MS;
    const points = Array.from({ length: 24 }, (_, index) => ({
      start: new Date(from + index * HOUR_MS).toISOString(),
      min: 4,
      max: 6,
    }));
    return {
      from: new Date(from).toISOString(),
      to: new Date(from + DAY_MS).toISOString(),
      intervalMin: 60,
      items: query.sensorIds.split(',').map(sensorId => ({ sensorId, points })),
    };
  });

  apiMock.on('get', '/sensors/{id}/history', ({ path, query }) => {
    const { tempMin, tempMax, humMin, humMax, cautionMargin } = getSensor(path.id);
    const period = parsePeriod(query);
    const limits = { tempMin, tempMax, humMin, humMax, cautionMargin };
    return createHistory(createReadings(period), period, limits);
  });

  apiMock.on('get', '/sensors/{id}/readings', ({ path, query }) => {
    const { sensorId, battery } = getSensor(path.id);
    const { from = '', to = '', page = 1, pageSize = 50 } = query ?? {};
    const readings = createReadings(parsePeriod({ from, to })).reverse();
    const items = readings
      .slice((page - 1) * pageSize, page * pageSize)
      .map(({ time, temperature, humidity = null }) => ({
        sensorId,
        at: new Date(time).toISOString(),
        temperature,
        humidity,
        battery,
      }));
    return { items, page, pageSize, totalCount: readings.length };
  });
}
