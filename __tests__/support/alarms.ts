import { mockMuteRoutes } from '~dev/api/handlers/mute';
import type { PushData, PushPresentation } from '~/common/services/PushGateway';
import type { Mute } from '~/features/Mute/Mute';

import { createTestServices } from './createTestServices';
import { startStore, type TestApp } from './startStore';

// These functions need Jest's fake timers.

export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export async function launchApp(
  mutes: Mute[] = [],
  services = createTestServices()
): Promise<TestApp> {
  mockMuteRoutes(services.apiMock, mutes);
  const app = await startStore({ services });
  await advanceTime();
  return app;
}

export async function deliverPush(
  { services }: TestApp,
  data: PushData
): Promise<PushPresentation> {
  const presentation = services.pushGateway.emitMessage(data);
  await advanceTime();
  return presentation;
}
