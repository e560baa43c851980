import { systemClock } from '../clock.ts';
import { loadEnvironmentFile, parseOperatorConfig } from '../config.ts';
import { runCli } from './runCli.ts';

process.exitCode = await runCli(process.argv.slice(2), {
  clock: systemClock,
  loadConfig: () => {
    loadEnvironmentFile();
    return parseOperatorConfig(process.env);
  },
  printLine: line => console.log(line),
  printErrorLine: line => console.error(line),
});
