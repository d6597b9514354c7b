import { randomUUID } from 'node:crypto';
import { createSession } from '../../src/modules/auth/session.service.js';
import type { User } from '../../src/modules/user/user.entity.js';
import { PASSWORD } from '../support/accounts.js';
import { createDevice } from '../support/delivery.js';
import type { TestServer } from '../support/testServer.js';
import { createMuteBody, type Target } from './scopeFixture.js';

export interface RequestInput {
  id?: string;
  query?: string;
  body?: object;
}

interface RouteRequest {
  /** The status when the target is out of scope. Defaults to the route's success status. */
  refusalStatus?: number;
  /** True when the target belongs to another user, so that not even an owner may use it. */
  isAlwaysRefused?: boolean;
  /** Aims the request at `target` as far as the route allows. */
  createInput(target: Target, user: User, server: TestServer): RequestInput | Promise<RequestInput>;
}

function createRefreshToken({ manager, clock }: TestServer, user: User): Promise<string> {
  return createSession(manager, user.id, clock.now());
}

const UNTARGETED: RouteRequest = { createInput: () => ({}) };
const BY_SENSOR: RouteRequest = {
  refusalStatus: 404,
  createInput: ({ sensor }) => ({ id: sensor.id }),
};
const BY_ALERT: RouteRequest = {
  refusalStatus: 404,
  createInput: ({ alert }) => ({ id: alert.id }),
};

/** One entry for each operationId in `contracts`. */
export const ROUTE_REQUESTS: Record<string, RouteRequest> = {
  getFleetStatus: UNTARGETED,
  listRetiredSensors: UNTARGETED,
  getSensor: BY_SENSOR,
  listReadings: BY_SENSOR,
  getHistory: {
    refusalStatus: 404,
    createInput: ({ sensor }) => ({
      id: sensor.id,
      query: 'from=2027-01-10T00:00:00Z&to=2027-01-11T00:00:00Z&resolution=hour',
    }),
  },
  listSparklines: { createInput: ({ sensor }) => ({ query: `sensorIds=${sensor.id}` }) },
  getOverview: UNTARGETED,
  listSubscriptions: UNTARGETED,
  getSubscription: {
    refusalStatus: 404,
    createInput: ({ subscription }) => ({ id: subscription.id }),
  },

  listAlerts: UNTARGETED,
  getAlert: BY_ALERT,
  acknowledgeAlert: BY_ALERT,
  resolveAlert: BY_ALERT,
  addAlertAction: {
    refusalStatus: 404,
    createInput: ({ alert }) => ({ id: alert.id, body: { id: randomUUID(), note: 'Door closed' } }),
  },
  reportAlarmOpened: {
    refusalStatus: 404,
    createInput: async ({ alert }, user, server) => ({
      id: alert.id,
      body: { deviceToken: (await createDevice(server, user)).token },
    }),
  },

  listMutes: UNTARGETED,
  createMute: {
    refusalStatus: 409,
    isAlwaysRefused: true,
    createInput: ({ mute }, _user, server) => ({
      body: { ...createMuteBody(server), id: mute.id },
    }),
  },
  cancelMute: {
    refusalStatus: 404,
    isAlwaysRefused: true,
    createInput: ({ mute }) => ({ id: mute.id }),
  },
  // A push token belongs to its latest user by design, so this one is new.
  registerDevice: {
    createInput: () => ({ body: { token: randomUUID(), platform: 'android', locale: 'en' } }),
  },
  requestTestAlarm: {
    refusalStatus: 404,
    isAlwaysRefused: true,
    createInput: ({ device }) => ({ body: { deviceToken: device.token } }),
  },

  signIn: { createInput: (_target, { email }) => ({ body: { email, password: PASSWORD } }) },
  refreshSession: {
    createInput: async (_target, user, server) => ({
      body: { refreshToken: await createRefreshToken(server, user) },
    }),
  },
  signOut: {
    createInput: async ({ device }, user, server) => ({
      body: { refreshToken: await createRefreshToken(server, user), deviceToken: device.token },
    }),
  },
  requestPasswordReset: { createInput: (_target, { email }) => ({ body: { email } }) },
  getHealth: UNTARGETED,
  // A user's access token is not a device key.
  ingestReadings: {
    refusalStatus: 401,
    isAlwaysRefused: true,
    createInput: () => ({ body: { readings: [{ at: '2027-01-10T11:00:00Z', temperature: 20 }] } }),
  },
};
