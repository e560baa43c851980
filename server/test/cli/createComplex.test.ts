import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getComplex } from '../../src/features/complexes/complexes.ts';
import {
  createComplex,
  createHousehold,
  createManager,
} from '../support/factories.ts';
import { FakeGateway } from '../support/FakeGateway.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { getOutputField, runCommand } from './support/runCommand.ts';

const environment = useTestEnvironment();

function runCreateCommand(...options) {
  return runCommand(environment, [
    'create-complex',
    `--name=${randomUUID()}`,
    '--completed-on=2023-05-01',
    ...options,
  ]);
}

describe('create-complex', () => {
  it('stores normalised settings', async () => {
    const { stdout } = await runCreateCommand(
      '--iot',
      '--gateway-url=https://127.0.0.1/maru/',
      '--time-zone=asia/tokyo',
      '--features=parcel, security,parcel',
    );

    expect(
      await getComplex(environment.db, getOutputField(stdout, 'Id')),
    ).toMatchObject({
      iotEnabled: true,
      gatewayUrl: 'https://127.0.0.1/maru',
      timeZone: 'Asia/Tokyo',
      features: ['security', 'parcel'],
    });
  });

  it('defaults to Asia/Seoul without IoT', async () => {
    const { stdout } = await runCreateCommand();

    expect(
      await getComplex(environment.db, getOutputField(stdout, 'Id')),
    ).toMatchObject({
      iotEnabled: false,
      gatewayUrl: null,
      timeZone: 'Asia/Seoul',
      features: [],
    });
  });

  it('prints an id and a secret with which a gateway can send reports', async () => {
    const { stdout } = await runCreateCommand(
      '--iot',
      '--gateway-url=http://127.0.0.1',
    );

    const response = await new FakeGateway(environment.clock).sendReports([], {
      serverUrl: environment.serverUrl,
      complexId: getOutputField(stdout, 'Id'),
      secret: getOutputField(stdout, 'Gateway secret'),
    });

    expect(response.body).toEqual({ acceptedCount: 0, rejected: [] });
  });

  it('says that a complex completed in July 2021 has no home control', async () => {
    const { stdout } = await runCreateCommand(
      '--iot',
      '--gateway-url=http://127.0.0.1',
      '--completed-on=2021-07-31',
    );

    expect(stdout).toContain('unavailable (completed before August 2021)');
  });

  it('rejects a second complex with the same name and address', async () => {
    await runCreateCommand('--name=푸른마을', '--address=세종');

    const { stderr } = await runCreateCommand(
      '--name=푸른마을',
      '--address=세종',
    );

    expect(stderr).toBe(
      'error: Another complex has name "푸른마을" and address "세종"',
    );
  });

  it.each([
    ['--iot', 'needs --gateway-url'],
    ['--name= ', 'Must not be empty'],
    ['--completed-on=2023-02-30', 'Invalid ISO date'],
    ['--time-zone=Asia/Busan', 'Must be an IANA time zone'],
    ['--time-zone=+09:00', 'Must be an IANA time zone'],
    ['--features=parcel,sauna', 'expected one of "security"'],
    ['--gateway-url=gateway.example', 'Must be a URL'],
    ['--gateway-url=http://gateway.example', 'Must use https'],
    ['--gateway-url=http://127.0.0.1.example', 'Must use https'],
    ['--gateway-url=https://gateway.example/?site=1', 'Must not have'],
  ])('rejects %s', async (option, expectedMessage) => {
    const { exitCode, stderr } = await runCreateCommand(option);

    expect(exitCode).toBe(1);
    expect(stderr.split('\n')).toEqual([
      expect.stringContaining(expectedMessage),
    ]);
  });
});

describe('list-complexes', () => {
  it('prints the household count and the managers of each complex', async () => {
    const complex = await createComplex(environment);
    await createHousehold(environment, { complex });
    await createHousehold(environment);
    const { email } = await createManager(environment, complex);

    const { stdout } = await runCommand(environment, ['list-complexes']);

    const paragraph = stdout
      .split('\n\n')
      .find(text => text.includes(complex.id));
    expect(paragraph).toContain(`Households: 1\nManagers: ${email}`);
  });
});
