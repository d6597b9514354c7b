import type { Mute } from '~/features/Mute/Mute';

import type { ApiMock } from '../ApiMock';

/** Keeps the mutes that it is sent. */
export function mockMuteRoutes(apiMock: ApiMock, initialMutes: Mute[] = []): void {
  let mutes = initialMutes;
  apiMock.on('get', '/mutes', () => ({ items: mutes }));
  apiMock.on('post', '/mutes', ({ body }) => {
    const mute = { id: `mute-${mutes.length + 1}`, ...body };
    mutes = [...mutes, mute];
    return mute;
  });
  apiMock.on('delete', '/mutes/{id}', ({ path }) => {
    mutes = mutes.filter(({ id }) => id !== path.id);
  });
}
