import { Argument, program } from 'commander';
import { exitWithError } from '../src/exitWithError.js';
import { getLocalUrl, loadDevConfig } from './devConfig.js';
import { SIMULATOR_ACTIONS, type SimulatorAction } from './simulator/simulator.js';

async function sendCommand(action: SimulatorAction, sensorWords: string[]): Promise<void> {
  const serverUrl = getLocalUrl(loadDevConfig());
  const response = await fetch(`${serverUrl}/dev/simulator`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ action, sensor: sensorWords.join(' ') }),
  }).catch(() => {
    throw new Error(`No dev server answers at ${serverUrl}. Start it with "npm run dev".`);
  });
  if (!response.ok) throw new Error(await response.text());
  console.log(await response.text());
}

await program
  .name('npm run simulate --')
  .description('Make a demo sensor of the running dev server warm up, go silent or recover.')
  .addArgument(new Argument('<action>').choices(SIMULATOR_ACTIONS))
  .argument('<sensor...>', 'the name or the IMEI, such as Lower rack')
  .showHelpAfterError()
  .action(sendCommand)
  .parseAsync()
  .catch(exitWithError);
