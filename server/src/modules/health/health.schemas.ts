import { z } from 'zod';
import { defineContract } from '../../http/contract.js';

export const healthContracts = {
  getHealth: defineContract({
    operationId: 'getHealth',
    method: 'get',
    path: '/health',
    summary: 'Fail with 503 when the database is unreachable or the offline check has stalled',
    authentication: 'none',
    status: 200,
    response: z.object({ status: z.literal('ok') }),
  }),
};
