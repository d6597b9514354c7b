import { json, Router } from 'express';
import { z } from 'zod';
import { SIMULATOR_ACTIONS, type SimulatedSensor, type Simulator } from './simulator.js';

const commandSchema = z.object({ action: z.enum(SIMULATOR_ACTIONS), sensor: z.string() });

function describeSensor({ sensor, device }: SimulatedSensor): string {
  return `${sensor.imei}  ${sensor.name} (${device.site.name}, ${device.room.name})`;
}

/** Serves `POST /dev/simulator`, whose plain-text reply `npm run simulate` prints. */
export function createSimulatorRouter(simulator: Simulator): Router {
  return Router().post('/dev/simulator', json(), async (request, response) => {
    response.type('text');
    const { data: command, error } = commandSchema.safeParse(request.body);
    if (error) return void response.status(400).send(z.prettifyError(error));

    const sensors = await simulator.listSensors();
    const selector = command.sensor.toLowerCase();
    const match = sensors.find(({ sensor }) =>
      [sensor.imei, sensor.name.toLowerCase()].includes(selector)
    );
    if (!match) {
      const heading = `No simulated sensor has the name or IMEI "${command.sensor}". Choose one of:`;
      return void response.status(404).send([heading, ...sensors.map(describeSensor)].join('\n'));
    }
    await simulator.applyAction(match, command.action);
    response.send(`Applied ${command.action} to ${describeSensor(match)}.`);
  });
}
