import { createFleet, createSensorStatus } from '~dev/api/fixtures/sensors';
import { mergeFleet } from '~/features/Sensor/mergeFleet';
import type { Fleet } from '~/features/Sensor/Sensor';

const copyFleet = (fleet: Fleet): Fleet => JSON.parse(JSON.stringify(fleet));

describe('mergeFleet', () => {
  it('sorts numbers in names by value', () => {
    const items = ['Fridge 10', 'fridge 2'].map(name => createSensorStatus({ name }));
    expect(mergeFleet(null, createFleet(items)).items.map(({ name }) => name)).toEqual([
      'fridge 2',
      'Fridge 10',
    ]);
  });

  it('replaces only the objects of changed sensors', () => {
    const previous = mergeFleet(null, createFleet());
    const received = copyFleet(previous);
    received.items = received.items.map(sensor =>
      sensor.name === 'Lower rack' ? { ...sensor, temperature: -20 } : sensor
    );
    const replaced = mergeFleet(previous, received).items.filter(
      sensor => !previous.items.includes(sensor)
    );
    expect(replaced.map(({ name }) => name)).toEqual(['Lower rack']);
  });
});
