import { Argument, program } from 'commander';
import {
  createDevelopmentConfig,
  getGatewayControlPort,
} from './developmentConfig.ts';
import { gatewaySimulations } from './gatewaySimulations.ts';

await program
  .name('npm run dev:gateway --')
  .description(
    'Makes the fake gateway of a running `npm run dev` send a report or change its behaviour.',
  )
  .addArgument(
    new Argument('<simulation>', 'the report or behaviour').choices(
      Object.keys(gatewaySimulations),
    ),
  )
  .showHelpAfterError()
  .action(async (simulation: string) => {
    const url = `http://127.0.0.1:${getGatewayControlPort(createDevelopmentConfig())}/${simulation}`;
    const response = await fetch(url, { method: 'POST' }).catch(() =>
      program.error(`No response from ${url}. Run npm run dev first.`),
    );
    if (!response.ok) {
      program.error(`${url} returned HTTP ${response.status}`);
    }
    console.log(`Fake gateway: ${simulation}`);
  })
  .parseAsync();
