import { z } from 'zod';
import { DAY_MS } from '../../clock.js';
import {
  idParamsSchema,
  idSchema,
  timeInputSchema,
  timeSchema,
} from '../../http/common.schemas.js';
import { defineContract } from '../../http/contract.js';

const MAX_MUTE_DAYS = 90;

const muteKindSchema = z.enum(['notifications', 'alarms']).meta({ id: 'MuteKind' });
export type MuteKind = z.output<typeof muteKindSchema>;

const muteSchema = z
  .object({ id: idSchema, kind: muteKindSchema, from: timeSchema, until: timeSchema })
  .meta({ id: 'Mute' });

export type MuteRule = z.output<typeof muteSchema>;

const newMuteSchema = z
  .object({
    id: idSchema.optional().describe('With an id, a repeated request stores nothing'),
    kind: muteKindSchema,
    from: timeInputSchema,
    until: timeInputSchema,
  })
  .refine(({ from, until }) => until > from, { path: ['until'], error: 'Must be after from' })
  .refine(({ from, until }) => Number(until) - Number(from) <= MAX_MUTE_DAYS * DAY_MS, {
    path: ['until'],
    error: `Must be at most ${MAX_MUTE_DAYS} days after from`,
  });

export type NewMute = z.output<typeof newMuteSchema>;

export const muteContracts = {
  listMutes: defineContract({
    operationId: 'listMutes',
    method: 'get',
    path: '/mutes',
    summary: "List the user's active and scheduled mutes",
    authentication: 'accessToken',
    status: 200,
    response: z.object({ items: z.array(muteSchema) }),
  }),
  createMute: defineContract({
    operationId: 'createMute',
    method: 'post',
    path: '/mutes',
    summary: 'Mute notifications or alarms for a period',
    authentication: 'accessToken',
    body: newMuteSchema,
    status: 201,
    response: muteSchema,
    problems: ['duplicate_id'],
  }),
  cancelMute: defineContract({
    operationId: 'cancelMute',
    method: 'delete',
    path: '/mutes/{id}',
    summary: 'End a mute now',
    authentication: 'accessToken',
    params: idParamsSchema,
    status: 204,
  }),
};
