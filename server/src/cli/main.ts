import { systemClock } from '../clock.js';
import { runAdminCli } from './runAdminCli.js';

process.exitCode = await runAdminCli(process.argv.slice(2), {
  clock: systemClock,
  environment: process.env,
  stdin: process.stdin,
  writeOut: text => process.stdout.write(text),
  writeErr: text => process.stderr.write(text),
});
