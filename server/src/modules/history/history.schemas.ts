import { z } from 'zod';
import { DAY_MS, HOUR_MS } from '../../clock.js';
import { checkPeriodOrder } from '../../http/checkPeriodOrder.js';
import {
  idParamsSchema,
  idSchema,
  timeInputSchema,
  timeSchema,
  timeZoneSchema,
} from '../../http/common.schemas.js';
import { defineContract } from '../../http/contract.js';
import { limitsShape } from '../sensor/sensor.schemas.js';

const MAX_SPARKLINE_SENSOR_COUNT = 50;
const MAX_PERIOD_DAYS = 366;

/** A clock change can make 366 calendar days an hour longer. */
const MAX_PERIOD_MS = MAX_PERIOD_DAYS * DAY_MS + HOUR_MS;

/** 7 days of 10-second readings are 60,480. */
export const MAX_READING_BUCKET_COUNT = 65_000;

const historyQuerySchema = z
  .object({
    from: timeInputSchema,
    to: timeInputSchema.describe('A reading exactly at from or to is included'),
    resolution: z
      .enum(['reading', 'hour', 'day'])
      .describe(`reading allows at most ${MAX_READING_BUCKET_COUNT} readings`),
    timeZone: timeZoneSchema.default('UTC'),
  })
  .superRefine(checkPeriodOrder)
  .refine(({ from, to }) => Number(to) - Number(from) <= MAX_PERIOD_MS, {
    path: ['to'],
    error: `Must be at most ${MAX_PERIOD_DAYS} days after from`,
    when: ({ issues }) => issues.length === 0,
  });
export type HistoryQuery = z.output<typeof historyQuerySchema>;

/** Already text: a year has 44,000 of these, and JSON.stringify is slow on a Date. */
const bucketTimeSchema = z.iso.datetime();

const statisticsShape = {
  count: z.int().describe('0 when the bucket holds only the rest of an earlier reading'),
  min: z.number().nullable(),
  minAt: bucketTimeSchema.nullable(),
  max: z.number().nullable(),
  maxAt: bucketTimeSchema.nullable(),
  sum: z.number(),
  durationMs: z.number().describe('The time inside the bucket that readings stand for'),
  durationAboveMs: z.number(),
  durationBelowMs: z.number(),
};

export const bucketSchema = z
  .object({
    start: bucketTimeSchema,
    temperature: z.object({
      ...statisticsShape,
      mktSum: z.number().describe('The sum of durationMs · e^(−10000 / kelvin)'),
    }),
    humidity: z.object(statisticsShape).nullable(),
  })
  .meta({
    id: 'Bucket',
    description:
      'One reading, hour or day. Durations are clipped to the period and split at bucket ' +
      'boundaries. No bucket spans midnight in timeZone, and buckets without data are left out.',
  });

const limitPeriodSchema = z
  .object({ validFrom: timeSchema, ...limitsShape })
  .meta({ id: 'LimitPeriod' });

const historySchema = z
  .object({
    from: timeSchema,
    to: timeSchema,
    items: z.array(bucketSchema).describe('Oldest first'),
    gaps: z
      .array(z.object({ from: timeSchema, to: timeSchema }))
      .describe('Each part of the period that no reading stands for, its start and end included'),
    limits: z
      .array(limitPeriodSchema)
      .describe('The limits at from, with validFrom equal to from, then each change'),
  })
  .meta({ id: 'History' });
export type History = z.output<typeof historySchema>;

export const sparklineSchema = z
  .object({
    sensorId: idSchema,
    points: z.array(z.object({ start: timeSchema, min: z.number(), max: z.number() })),
  })
  .meta({ id: 'Sparkline' });

export const historyContracts = {
  getHistory: defineContract({
    operationId: 'getHistory',
    method: 'get',
    path: '/sensors/{id}/history',
    summary: "Get a sensor's statistics for a period of at most 366 days",
    authentication: 'accessToken',
    params: idParamsSchema,
    query: historyQuerySchema,
    status: 200,
    response: historySchema,
    problems: ['too_many_readings'],
  }),
  listSparklines: defineContract({
    operationId: 'listSparklines',
    method: 'get',
    path: '/sensors/sparklines',
    summary: 'Get the temperature of the last 24 h. Sensors out of scope are left out',
    authentication: 'accessToken',
    query: z.object({
      sensorIds: z
        .string()
        .describe(`At most ${MAX_SPARKLINE_SENSOR_COUNT} ids, separated by commas`)
        .transform(text => text.split(','))
        .pipe(z.array(idSchema).max(MAX_SPARKLINE_SENSOR_COUNT)),
    }),
    status: 200,
    response: z.object({
      from: timeSchema,
      to: timeSchema,
      intervalMin: z
        .int()
        .describe('The width of a point. Intervals without readings are left out'),
      items: z.array(sparklineSchema),
    }),
  }),
};
