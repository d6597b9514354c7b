import { z } from 'zod';
import { checkPeriodOrder } from '../../http/checkPeriodOrder.js';
import {
  idParamsSchema,
  idSchema,
  pageQueryShape,
  pageShape,
  timeInputSchema,
  timeSchema,
} from '../../http/common.schemas.js';
import { defineContract } from '../../http/contract.js';
import { directionSchema, sensorStateSchema } from '../sensor/sensor.schemas.js';

export const severitySchema = z
  .enum(['warning', 'critical', 'offline'])
  .meta({ id: 'AlertSeverity' });
export type AlertSeverity = z.output<typeof severitySchema>;

export const metricSchema = z
  .enum(['temperature', 'humidity', 'connectivity', 'battery'])
  .meta({ id: 'AlertMetric' });
export type AlertMetric = z.output<typeof metricSchema>;

const statusSchema = z.enum(['open', 'acknowledged', 'resolved']).meta({ id: 'AlertStatus' });
export type AlertStatus = z.output<typeof statusSchema>;

const endReasonSchema = z.enum([
  'recovered',
  'opposite_limit',
  'became_critical',
  'limits_changed',
  'humidity_missing',
  'sensor_retired',
  'resolved_by_user',
]);
export type AlertEndReason = z.output<typeof endReasonSchema>;

const eventTypeSchema = z.enum(['sounded_again', 'managers_emailed', 'extended']);
export type AlertEventType = z.output<typeof eventTypeSchema>;

export const alertActionSchema = z
  .object({
    id: idSchema,
    alertId: idSchema,
    userId: idSchema,
    userName: z.string(),
    note: z.string(),
    createdAt: timeSchema,
    receivedAt: timeSchema,
  })
  .meta({ id: 'AlertAction' });

export const alertSchema = z
  .object({
    id: idSchema,
    sensorId: idSchema,
    severity: severitySchema,
    metric: metricSchema,
    status: statusSchema,
    direction: directionSchema.nullable(),
    value: z.number().nullable().describe('The value that broke the rule'),
    peakValue: z.number().nullable(),
    threshold: z.number().nullable(),
    lastReadingAt: timeSchema.nullable().describe('For an offline alert, the reading before it'),
    startedAt: timeSchema,
    endedAt: timeSchema.nullable(),
    endReason: endReasonSchema.nullable(),
    raisedAt: timeSchema.describe('When the server recorded the alert'),
    acknowledgedBy: idSchema.nullable(),
    acknowledgedByName: z.string().nullable(),
    acknowledgedAt: timeSchema.nullable(),
    resolvedBy: idSchema.nullable(),
    resolvedByName: z.string().nullable(),
    resolvedAt: timeSchema.nullable(),
    muted: z.boolean().describe('Whether a mute of the requesting user covers raisedAt'),
    sensor: z.object({
      name: z.string(),
      roomName: z.string(),
      siteName: z.string(),
      state: sensorStateSchema,
      temperature: z.number().nullable(),
      humidity: z.number().nullable(),
      battery: z.int().nullable(),
    }),
    actions: z.array(alertActionSchema).describe('Oldest first'),
    events: z.array(z.object({ type: eventTypeSchema, at: timeSchema })).describe('Oldest first'),
  })
  .meta({ id: 'Alert' });

export const alertContracts = {
  listAlerts: defineContract({
    operationId: 'listAlerts',
    method: 'get',
    path: '/alerts',
    summary: 'List alerts, newest first. from and to keep those that overlap the period',
    authentication: 'accessToken',
    query: z
      .object({
        status: statusSchema.optional(),
        severity: severitySchema.optional(),
        sensorId: idSchema.optional(),
        from: timeInputSchema.optional(),
        to: timeInputSchema.optional(),
        ...pageQueryShape,
      })
      .superRefine(checkPeriodOrder),
    status: 200,
    response: z.object({
      items: z.array(alertSchema),
      ...pageShape,
      openCount: z.int().describe('All open alerts in scope, whatever the filters'),
    }),
    problems: ['not_found'],
  }),
  getAlert: defineContract({
    operationId: 'getAlert',
    method: 'get',
    path: '/alerts/{id}',
    summary: 'Get one alert',
    authentication: 'accessToken',
    params: idParamsSchema,
    status: 200,
    response: alertSchema,
  }),
};
