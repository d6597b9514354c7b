import { beforeAll, describe, expect, it } from 'vitest';
import { contracts } from '../../src/contracts.js';
import type { RouteContract } from '../../src/http/contract.js';
import type { User } from '../../src/modules/user/user.entity.js';
import { PASSWORD_HASH } from '../support/accounts.js';
import { checkOffline } from '../support/checkOffline.js';
import { createUser } from '../support/factories.js';
import { useTestServer } from '../support/testServer.js';
import { ROUTE_REQUESTS } from './routeRequests.js';
import { createTargets, findRowsWith, type Target, type Targets } from './scopeFixture.js';

interface Caller {
  title: string;
  getValues(ownRoom: Target): Partial<User>;
  hiddenTargetNames: (keyof Targets)[];
}

const CALLERS: Caller[] = [
  {
    title: 'an operator with an empty scope',
    getValues: () => ({ role: 'operator' }),
    hiddenTargetNames: ['ownRoom', 'sameSite', 'otherSite', 'otherCustomer'],
  },
  {
    title: 'an operator of one room',
    getValues: ({ room }) => ({ role: 'operator', scopeRoomIds: [room.id] }),
    hiddenTargetNames: ['sameSite', 'otherSite', 'otherCustomer'],
  },
  {
    title: 'an operator of one site',
    getValues: ({ site }) => ({ role: 'operator', scopeSiteIds: [site.id] }),
    hiddenTargetNames: ['otherSite', 'otherCustomer'],
  },
  {
    title: 'a manager',
    getValues: () => ({ role: 'manager' }),
    hiddenTargetNames: ['otherCustomer'],
  },
  { title: 'an owner', getValues: () => ({ role: 'owner' }), hiddenTargetNames: [] },
];

const server = useTestServer();

/** `revealedText` is the reply without the id in the path, which an error may repeat. */
async function sendRequest(contract: RouteContract, user: User, target: Target) {
  const input = await ROUTE_REQUESTS[contract.operationId]?.createInput(target, user, server);
  const { id = '', query = '', body } = input ?? {};
  const path = `${contract.path.replace('{id}', id)}?${query}`;
  const { status, ok, text } = await server.sendAs(user, contract.method, path, body);
  const requestedId = ok ? '' : id || target.mute.id;
  return { status, revealedText: text.replaceAll(requestedId, '') };
}

function getExpectedStatus(contract: RouteContract, user: User, isInScope: boolean) {
  if (contract.roles && !contract.roles.includes(user.role)) return 403;
  const { refusalStatus, isAlwaysRefused } = ROUTE_REQUESTS[contract.operationId] ?? {};
  return refusalStatus && (isAlwaysRefused || !isInScope) ? refusalStatus : contract.status;
}

it('has a request in ROUTE_REQUESTS for each route of the API', () => {
  const operationIds = contracts.map(({ operationId }) => operationId);

  expect(Object.keys(ROUTE_REQUESTS).sort()).toEqual(operationIds.sort());
});

describe.each(CALLERS)('$title', ({ getValues, hiddenTargetNames }) => {
  let targets: Targets;
  let user: User;

  beforeAll(async () => {
    targets = await createTargets(server);
    user = await createUser(server, targets.ownRoom, {
      ...getValues(targets.ownRoom),
      passwordHash: PASSWORD_HASH,
    });
    await checkOffline(server);
  });

  async function expectNoAccess(
    contract: RouteContract,
    target: Target,
    identifiers: string[],
    expectedStatus: number
  ) {
    const rowsBefore = await findRowsWith(server, identifiers);
    expect(rowsBefore).not.toHaveLength(0);

    const { status, revealedText } = await sendRequest(contract, user, target);

    expect(status).toBe(expectedStatus);
    expect(identifiers.filter(identifier => revealedText.includes(identifier))).toEqual([]);
    expect(await findRowsWith(server, identifiers)).toEqual(rowsBefore);
  }

  describe.each(contracts)('$method $path', contract => {
    for (const name of hiddenTargetNames) {
      it(`neither sees nor changes the records of ${name}`, async () => {
        const target = targets[name];
        const identifiers = [...target.identifiers, ...target.personalIdentifiers];

        await expectNoAccess(
          contract,
          target,
          identifiers,
          getExpectedStatus(contract, user, false)
        );
      });
    }

    // It also shows that the same request succeeds in scope, so that a refusal is due to the scope.
    if (!hiddenTargetNames.includes('ownRoom')) {
      it("neither sees nor changes another user's mutes and devices in ownRoom", async () => {
        const { ownRoom } = targets;
        const expectedStatus = getExpectedStatus(contract, user, true);

        await expectNoAccess(contract, ownRoom, ownRoom.personalIdentifiers, expectedStatus);
      });
    }
  });

  it('sees exactly the sensors in scope in GET /sensors/status', async () => {
    const { text } = await server.sendAs(user, 'get', '/sensors/status');

    const unlistedNames = Object.entries(targets)
      .filter(([, { sensor }]) => !text.includes(sensor.id))
      .map(([name]) => name);
    expect(unlistedNames).toEqual(hiddenTargetNames);
  });
});

describe('GET /alerts', () => {
  async function createOperator() {
    const targets = await createTargets(server);
    const scopeRoomIds = [targets.ownRoom.room.id];
    const operator = await createUser(server, targets.ownRoom, { role: 'operator', scopeRoomIds });
    return { ...targets, operator };
  }

  it('counts only the alerts in scope', async () => {
    const { operator } = await createOperator();

    const { body } = await server.sendAs(operator, 'get', '/alerts');

    expect(body).toMatchObject({ totalCount: 1, openCount: 1 });
  });

  it('answers 404 for a sensorId out of scope', async () => {
    const { operator, sameSite } = await createOperator();

    const { status } = await server.sendAs(
      operator,
      'get',
      `/alerts?sensorId=${sameSite.sensor.id}`
    );

    expect(status).toBe(404);
  });
});
