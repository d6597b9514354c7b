import { z } from 'zod';
import { idParamsSchema, idSchema } from '../../http/common.schemas.js';
import { defineContract } from '../../http/contract.js';

const subscriptionShape = {
  id: idSchema,
  customerId: idSchema,
  customerName: z.string(),
  plan: z.string(),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  sensorCount: z.int(),
};

export const subscriptionSchema = z.object(subscriptionShape).meta({ id: 'Subscription' });

const coveredSensorSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    imei: z.string(),
    model: z.string(),
    siteName: z.string(),
    roomName: z.string(),
  })
  .meta({ id: 'CoveredSensor' });

export const subscriptionDetailSchema = z
  .object({ ...subscriptionShape, sensors: z.array(coveredSensorSchema) })
  .meta({ id: 'SubscriptionDetail' });

export const subscriptionContracts = {
  listSubscriptions: defineContract({
    operationId: 'listSubscriptions',
    method: 'get',
    path: '/subscriptions',
    summary: 'List subscriptions, earliest end date first',
    authentication: 'accessToken',
    roles: ['manager', 'owner'],
    status: 200,
    response: z.object({ items: z.array(subscriptionSchema) }),
  }),
  getSubscription: defineContract({
    operationId: 'getSubscription',
    method: 'get',
    path: '/subscriptions/{id}',
    summary: 'Get a subscription with its sensors in service',
    authentication: 'accessToken',
    roles: ['manager', 'owner'],
    params: idParamsSchema,
    status: 200,
    response: subscriptionDetailSchema,
  }),
};
