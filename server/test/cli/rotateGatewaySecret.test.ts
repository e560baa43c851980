import { expect, it } from 'vitest';
import { createComplex } from '../support/factories.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { getOutputField, runComplexCommand } from './support/runCommand.ts';

const environment = useTestEnvironment();

function rotateSecret(complex, options = []) {
  return runComplexCommand(
    environment,
    'rotate-gateway-secret',
    complex,
    options,
  );
}

it('prints a secret that the server accepts', async () => {
  const complex = await createComplex(environment);

  const { stdout } = await rotateSecret(complex, ['--overlap-hours=0']);

  const secret = getOutputField(stdout, 'Gateway secret');
  expect((await complex.gateway.sendReports([], { secret })).status).toBe(200);
});

it.each([
  [[], 23, 200],
  [[], 24, 401],
  [['--overlap-hours=48'], 47, 200],
  [['--overlap-hours=0'], 0, 401],
])(
  'with options %j, the previous secret after %i hours gives HTTP %i',
  async (options, hours, expectedStatus) => {
    const complex = await createComplex(environment);

    await rotateSecret(complex, options);
    environment.clock.advanceTime({ hours });

    expect((await complex.gateway.sendReports([])).status).toBe(expectedStatus);
  },
);

it.each(['', '-1', '1.5', '721'])('rejects the overlap "%s"', async text => {
  const complex = await createComplex(environment);

  const { stderr } = await rotateSecret(complex, [`--overlap-hours=${text}`]);

  expect(stderr).toContain('Must be an integer from 0 to 720');
});
