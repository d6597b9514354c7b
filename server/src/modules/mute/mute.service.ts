import { randomUUID } from 'node:crypto';
import { MoreThanOrEqual } from 'typeorm';
import type { ServerContext } from '../../context.js';
import { insertOnce } from '../../database/insertOnce.js';
import { ProblemError } from '../../http/problem.js';
import { Mute } from './mute.entity.js';
import type { MuteRule, NewMute } from './mute.schemas.js';

function convertToMuteRule({ id, kind, startsAt, endsAt }: Mute): MuteRule {
  return { id, kind, from: startsAt, until: endsAt };
}

export async function listMutes(
  { clock, dataSource }: ServerContext,
  userId: string
): Promise<MuteRule[]> {
  const mutes = await dataSource.manager.find(Mute, {
    where: { userId, endsAt: MoreThanOrEqual(clock.now()) },
    order: { startsAt: 'ASC', id: 'ASC' },
  });
  return mutes.map(convertToMuteRule);
}

export async function createMute(
  { dataSource }: ServerContext,
  userId: string,
  { id = randomUUID(), kind, from, until }: NewMute
): Promise<MuteRule> {
  const mute = { id, userId, kind, startsAt: from, endsAt: until };
  await insertOnce(dataSource.manager, Mute, mute);
  return convertToMuteRule(mute);
}

export async function cancelMute(
  { clock, dataSource }: ServerContext,
  userId: string,
  id: string
): Promise<void> {
  // A mute includes its end time, so it ends 1 ms before now. One that has not begun then ends
  // before it starts, and covers nothing.
  const endsAt = new Date(clock.now().getTime() - 1);
  const { affected } = await dataSource.manager
    .createQueryBuilder()
    .update(Mute)
    .set({ endsAt: () => 'least(ends_at, :endsAt)' })
    .where({ id, userId })
    .setParameters({ endsAt })
    .execute();
  if (!affected) throw new ProblemError('not_found', `Mute ${id} was not found.`);
}
