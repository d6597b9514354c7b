import type { ServerContext } from '../../context.js';
import { implementRoute, type Route } from '../../http/route.js';
import { muteContracts } from './mute.schemas.js';
import { cancelMute, createMute, listMutes } from './mute.service.js';

export function createMuteRoutes(context: ServerContext): Route[] {
  return [
    implementRoute(muteContracts.listMutes, async ({ user }) => ({
      items: await listMutes(context, user.id),
    })),
    implementRoute(muteContracts.createMute, ({ user, body }) =>
      createMute(context, user.id, body)
    ),
    implementRoute(muteContracts.cancelMute, ({ user, params }) =>
      cancelMute(context, user.id, params.id)
    ),
  ];
}
