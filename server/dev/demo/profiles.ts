import type { LimitColumns } from '../../src/modules/sensor/limitColumns.js';

/** A kind of storage: its limits, and how its climate behaves. Temperatures are in °C. */
export interface Profile {
  limits: LimitColumns;
  model: string;
  setpoint: number;
  humidity: number | null;
  /** The compressor's cycle, or the daily one of a room. */
  cycleMin: number;
  cycleAmplitude: number;
  /** The warming after a door opening. With the cycle, it stays short of the caution margin. */
  doorOffset: number;
}

const NO_HUMIDITY_LIMITS = { humMin: null, humMax: null };

export const PROFILES = {
  fridge: {
    limits: { tempMin: 2, tempMax: 8, cautionMargin: 1, ...NO_HUMIDITY_LIMITS },
    model: 'FL-200',
    setpoint: 4.7,
    humidity: 55,
    cycleMin: 200,
    cycleAmplitude: 0.9,
    doorOffset: 1.3,
  },
  freezer: {
    limits: { tempMin: -25, tempMax: -15, cautionMargin: 1, ...NO_HUMIDITY_LIMITS },
    model: 'FL-300',
    setpoint: -20,
    humidity: 40,
    cycleMin: 190,
    cycleAmplitude: 1.4,
    doorOffset: 2.4,
  },
  ultraLowFreezer: {
    limits: { tempMin: -86, tempMax: -65, cautionMargin: 2, ...NO_HUMIDITY_LIMITS },
    model: 'FL-800',
    setpoint: -78,
    humidity: null,
    cycleMin: 160,
    cycleAmplitude: 2,
    doorOffset: 8,
  },
  ambient: {
    limits: { tempMin: 15, tempMax: 25, humMin: 30, humMax: 65, cautionMargin: 1 },
    model: 'FL-100',
    setpoint: 20.5,
    humidity: 47,
    cycleMin: 24 * 60,
    cycleAmplitude: 1.6,
    doorOffset: 1,
  },
  serverRoom: {
    limits: { tempMin: 18, tempMax: 27, humMin: 30, humMax: 60, cautionMargin: 1 },
    model: 'FL-100',
    setpoint: 22,
    humidity: 44,
    cycleMin: 150,
    cycleAmplitude: 0.7,
    doorOffset: 0,
  },
} satisfies Record<string, Profile>;
