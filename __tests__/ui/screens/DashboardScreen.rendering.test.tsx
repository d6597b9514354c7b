import { act } from '@testing-library/react-native';

import { createSensorStatuses } from '~dev/api/fixtures/sensors';
import { mockSensorRoutes } from '~dev/api/handlers/sensor';
import { fleetRequested } from '~/features/Sensor/sensorSlice';
import * as sensorColors from '~/ui/components/sensor/sensorColors';
import { createTestServices } from '~tests/support/createTestServices';
import { renderApp } from '~tests/support/renderApp';

// A card also renders when its age passes a minute, so the clock stands still.
beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-10T12:00:00Z')));
afterEach(() => jest.restoreAllMocks());

describe('DashboardScreen', () => {
  it('renders only the changed card after a refresh', async () => {
    const sensors = createSensorStatuses();
    const services = createTestServices();
    mockSensorRoutes(services.apiMock, sensors);
    const { store } = await renderApp({ services });
    // SensorCard calls this once in each render.
    const getBatteryColor = jest.spyOn(sensorColors, 'getBatteryColor');

    mockSensorRoutes(
      services.apiMock,
      sensors.map(sensor =>
        sensor.name === 'Lower rack' ? { ...sensor, temperature: -21 } : sensor
      )
    );
    await act(async () => store.dispatch(fleetRequested()));

    expect(getBatteryColor.mock.calls.map(([{ name }]) => name)).toEqual(['Lower rack']);
  });
});
