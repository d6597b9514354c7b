import { z } from 'zod';
import { idSchema } from '../../http/common.schemas.js';
import { defineContract } from '../../http/contract.js';
import { roomTypeSchema } from '../organisation/organisation.schemas.js';

const nodeShape = {
  id: idSchema,
  name: z.string(),
  deviceCount: z.int(),
  dangerCount: z.int(),
  cautionCount: z.int(),
  offlineCount: z.int(),
};

export const roomOverviewSchema = z
  .object({ ...nodeShape, type: roomTypeSchema })
  .meta({ id: 'RoomOverview' });

export const siteOverviewSchema = z
  .object({ ...nodeShape, branchCode: z.string(), rooms: z.array(roomOverviewSchema) })
  .meta({ id: 'SiteOverview' });

export const customerOverviewSchema = z
  .object({ ...nodeShape, siteCount: z.int(), sites: z.array(siteOverviewSchema) })
  .meta({ id: 'CustomerOverview' });

export const overviewContracts = {
  getOverview: defineContract({
    operationId: 'getOverview',
    method: 'get',
    path: '/overview',
    summary: 'Count sensors by customer, site and room, worst first at each level',
    authentication: 'accessToken',
    roles: ['manager', 'owner'],
    status: 200,
    response: z.object({ items: z.array(customerOverviewSchema) }),
  }),
};
