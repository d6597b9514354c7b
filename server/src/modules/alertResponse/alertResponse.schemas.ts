import { z } from 'zod';
import {
  createTextSchema,
  idParamsSchema,
  idSchema,
  timeInputSchema,
} from '../../http/common.schemas.js';
import { defineContract } from '../../http/contract.js';
import { alertActionSchema, alertSchema } from '../alert/alert.schemas.js';
import { deviceTokenSchema } from '../device/device.schemas.js';

export const alertResponseContracts = {
  addAlertAction: defineContract({
    operationId: 'addAlertAction',
    method: 'post',
    path: '/alerts/{id}/actions',
    summary: 'Add a note. A repeated id stores nothing',
    authentication: 'accessToken',
    params: idParamsSchema,
    body: z.object({
      id: idSchema,
      note: createTextSchema(3, 500),
      createdAt: timeInputSchema.optional(),
    }),
    status: 201,
    response: alertActionSchema,
    problems: ['duplicate_id'],
  }),
  acknowledgeAlert: defineContract({
    operationId: 'acknowledgeAlert',
    method: 'post',
    path: '/alerts/{id}/acknowledge',
    summary: 'Acknowledge an alert. A second request keeps the first user',
    authentication: 'accessToken',
    params: idParamsSchema,
    status: 200,
    response: alertSchema,
  }),
  resolveAlert: defineContract({
    operationId: 'resolveAlert',
    method: 'post',
    path: '/alerts/{id}/resolve',
    summary: 'Resolve an alert while its sensor is normal. A second request changes nothing',
    authentication: 'accessToken',
    params: idParamsSchema,
    status: 200,
    response: alertSchema,
    problems: ['sensor_not_normal'],
  }),
  reportAlarmOpened: defineContract({
    operationId: 'reportAlarmOpened',
    method: 'post',
    path: '/alerts/{id}/opened',
    summary: 'Stop the repeats of the current alarm on one phone',
    authentication: 'accessToken',
    params: idParamsSchema,
    body: z.object({ deviceToken: deviceTokenSchema }),
    status: 204,
  }),
};
