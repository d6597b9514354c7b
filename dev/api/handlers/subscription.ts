import { MockProblem, type ApiMock } from '../ApiMock';
import { createSubscriptions } from '../fixtures/subscriptions';

export function mockSubscriptionRoutes(
  apiMock: ApiMock,
  subscriptions = createSubscriptions()
): void {
  apiMock.on('get', '/subscriptions', () => ({
    items: subscriptions.map(({ sensors, ...subscription }) => subscription),
  }));

  apiMock.on('get', '/subscriptions/{id}', ({ path }) => {
    const subscription = subscriptions.find(({ id }) => id === path.id);
    if (!subscription) throw new MockProblem(404, 'not_found');
    return subscription;
  });
}
