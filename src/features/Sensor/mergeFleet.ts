import { shallowEqual } from 'react-redux';

import type { Fleet, SensorStatus } from './Sensor';

const SORT_KEY_DIGIT_COUNT = 8;

/** Puts "Fridge 2" before "Fridge 10". Intl.Collator would cross to native code for each pair. */
function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return items
    .map(item => ({
      item,
      key: item.name
        .toLowerCase()
        .replace(/\d+/g, digits => digits.padStart(SORT_KEY_DIGIT_COUNT, '0')),
    }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}

function isSameStatus(a: SensorStatus, b: SensorStatus): boolean {
  return (
    shallowEqual(a.stateCause, b.stateCause) && shallowEqual(a, { ...b, stateCause: a.stateCause })
  );
}

/** Sorts `received` by name. An unchanged sensor keeps its object, so its card skips rendering. */
export function mergeFleet(previous: Fleet | null, received: Fleet): Fleet {
  const previousSensors = new Map(previous?.items.map(sensor => [sensor.sensorId, sensor]));
  const items = received.items.map(sensor => {
    const previousSensor = previousSensors.get(sensor.sensorId);
    return previousSensor && isSameStatus(previousSensor, sensor) ? previousSensor : sensor;
  });
  return {
    serverTime: received.serverTime,
    items: sortByName(items),
    rooms: sortByName(received.rooms),
    sites: sortByName(received.sites),
    customers: sortByName(received.customers),
  };
}
