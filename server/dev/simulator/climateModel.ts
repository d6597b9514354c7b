import { HOUR_MS, MINUTE_MS } from '../../src/clock.js';
import type { ReadingValues } from '../../src/modules/alertEngine/rules/types.js';
import type { DemoDevice } from '../demo/demoFleet.js';
import type { Fault } from '../demo/demoTypes.js';

/** The time constant with which a probe follows the air around it. */
const PROBE_LAG_MS = 15 * MINUTE_MS;

const DOOR_EFFECT_MS = 15 * MINUTE_MS;
const DOOR_OPENINGS_PER_HOUR = 0.3;
const DOOR_HUMIDITY_OFFSET = 5;
const WEATHER_INTERVAL_MS = 7 * HOUR_MS;
const WORKING_HOURS_UTC = { from: 6, until: 16 };

/** A fault damps the cycle, so that the value stays on one side of a limit. */
const FAULT_CYCLE_FACTOR = 0.15;

/** Returns a value in [0, 1) that depends only on the arguments. */
function getPseudoRandom(deviceIndex: number, sequence: number): number {
  const value = Math.sin(deviceIndex * 12.9898 + (sequence % 100_003) * 78.233) * 43_758.5453;
  return value - Math.floor(value);
}

/** Returns the cycle's position, from −1 to 1. A slower wave varies its length. */
function getCycle({ index, room }: DemoDevice, atMs: number): number {
  const phase = (2 * Math.PI * atMs) / (room.profile.cycleMin * MINUTE_MS) + index;
  return Math.sin(phase + 0.6 * Math.sin(phase / 4.3));
}

function isAffectedByDoor({ index }: DemoDevice, atMs: number): boolean {
  const hourIndex = Math.floor(atMs / HOUR_MS);
  const hourOfDay = hourIndex % 24;
  return (
    hourOfDay >= WORKING_HOURS_UTC.from &&
    hourOfDay < WORKING_HOURS_UTC.until &&
    (atMs + index * 7 * MINUTE_MS) % HOUR_MS < DOOR_EFFECT_MS &&
    getPseudoRandom(index, hourIndex) < DOOR_OPENINGS_PER_HOUR
  );
}

function getAirTemperature(device: DemoDevice, atMs: number, fault?: Fault): number {
  const { setpoint, cycleAmplitude, doorOffset } = device.room.profile;
  const cycle = cycleAmplitude * getCycle(device, atMs);
  if (fault?.temperature !== undefined) return fault.temperature + FAULT_CYCLE_FACTOR * cycle;
  return setpoint + cycle + (isAffectedByDoor(device, atMs) ? doorOffset : 0);
}

function getAirHumidity(device: DemoDevice, atMs: number, fault?: Fault): number | null {
  const humidity = fault?.humidity ?? device.room.profile.humidity;
  if (humidity === null) return null;
  const weather = 5 * getPseudoRandom(device.index, Math.floor(atMs / WEATHER_INTERVAL_MS)) - 2.5;
  const doorOffset = isAffectedByDoor(device, atMs) ? DOOR_HUMIDITY_OFFSET : 0;
  return humidity - getCycle(device, atMs) + weather + doorOffset;
}

/** Returns tenths. The remainder is truncated, because rounding would stall short of `target`. */
function approachValue(
  previous: number | null | undefined,
  target: number,
  elapsedMs: number
): number {
  const targetTenths = Math.round(target * 10);
  const differenceTenths = Math.round((previous ?? target) * 10) - targetTenths;
  const remainderTenths = Math.trunc(differenceTenths * Math.exp(-elapsedMs / PROBE_LAG_MS));
  return (targetTenths + remainderTenths) / 10;
}

/** Without `previous`, the probe has no lag and shows the air's values at once. */
export function simulateReading(
  device: DemoDevice,
  atMs: number,
  fault: Fault | undefined,
  previous?: { at: number; temperature: number | null; humidity: number | null }
): ReadingValues {
  const elapsedMs = atMs - (previous?.at ?? atMs);
  const airTemperature = getAirTemperature(device, atMs, fault);
  const airHumidity = getAirHumidity(device, atMs, fault);
  return {
    at: atMs,
    temperature: approachValue(previous?.temperature, airTemperature, elapsedMs),
    humidity:
      airHumidity === null ? null : approachValue(previous?.humidity, airHumidity, elapsedMs),
    battery: device.battery ?? 55 + Math.floor(45 * getPseudoRandom(device.index, 1)),
    signal: 4 - (device.index % 3),
  };
}
