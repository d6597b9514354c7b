import { addHours } from 'date-fns';
import express from 'express';
import supertest from 'supertest';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createSimulatorRouter } from '../../dev/simulator/createSimulatorRouter.js';
import { Simulator } from '../../dev/simulator/simulator.js';
import { createDevice, deliverDueJobs, getPushes } from '../support/delivery.js';
import { TEST_START_TIME } from '../support/testClock.js';
import { useDemoServer } from './useDemoServer.js';

const { server, findManager, getAbnormalStates } = useDemoServer();
let simulator: Simulator;

beforeAll(() => {
  simulator = new Simulator(server.context, server.url);
});

// The tests share one fleet, so each starts an hour after the previous one.
let hourCount = 0;
beforeEach(async () => {
  server.clock.setTime(addHours(TEST_START_TIME, ++hourCount));
  await simulator.postAllReadings();
  server.clock.advanceMinutes(1);
});

function sendCommand(action: string, sensor: string) {
  const app = express().use(createSimulatorRouter(simulator));
  return supertest(app).post('/dev/simulator').send({ action, sensor });
}

describe('the simulator', () => {
  it('keeps the states of the demo data while time passes', async () => {
    expect(await getAbnormalStates()).toEqual({
      'Door side': 'danger',
      'Back shelf': 'caution',
      'Upper rack': 'offline',
    });
  });

  it.each([
    { action: 'warm', name: 'Vaccine fridge', state: 'danger' },
    { action: 'silence', name: 'Counter', state: 'offline' },
    { action: 'recover', name: 'Door side', state: undefined },
  ])('applies $action at once', async ({ action, name, state }) => {
    await sendCommand(action, name).expect(200);

    expect((await getAbnormalStates())[name]).toBe(state);
  });

  it('rings a phone for the command that the dev server suggests', async () => {
    const device = await createDevice(server, await findManager());

    await sendCommand('warm', 'Lower rack');
    await deliverDueJobs(server);

    expect(getPushes(server, device)).toContainEqual(
      expect.objectContaining({ data: expect.objectContaining({ sensorName: 'Lower rack' }) })
    );
  });

  it('lists the sensors when the name is unknown', async () => {
    const { status, text } = await sendCommand('warm', 'Attic');

    expect({ status, text }).toEqual({ status: 404, text: expect.stringContaining('Lower rack') });
  });
});
