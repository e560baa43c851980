import { describe, expect, it } from 'vitest';
import {
  createComplex,
  createManager,
  createResident,
  createUser,
} from '../support/factories.ts';
import { connectSocket } from '../support/SocketRecorder.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { runComplexCommand } from './support/runCommand.ts';

const environment = useTestEnvironment();

function runManagerCommand(commandName, complex, email) {
  return runComplexCommand(environment, commandName, complex, [
    `--email=${email}`,
  ]);
}

describe('add-manager', () => {
  it('finds the account regardless of the case of the email', async () => {
    const complex = await createComplex(environment);
    const { email, apiClient } = await createUser(environment);

    await runManagerCommand('add-manager', complex, email.toUpperCase());

    expect((await apiClient.get('/me')).body.isManager).toBe(true);
  });

  it('succeeds for an account that already manages the complex', async () => {
    const complex = await createComplex(environment);
    const { email } = await createManager(environment, complex);

    const { exitCode } = await runManagerCommand('add-manager', complex, email);

    expect(exitCode).toBe(0);
  });

  it('rejects an email without an account', async () => {
    const complex = await createComplex(environment);

    const { stderr } = await runManagerCommand(
      'add-manager',
      complex,
      'office@maru.example',
    );

    expect(stderr).toBe(
      'error: Account with email office@maru.example was not found',
    );
  });

  it('rejects a resident of another complex', async () => {
    const complex = await createComplex(environment);
    const { email } = await createResident(environment);

    const { stderr } = await runManagerCommand('add-manager', complex, email);

    expect(stderr).toContain('belongs to a complex other than');
  });

  it("disconnects the user's sockets", async () => {
    const resident = await createResident(environment);
    const recorder = await connectSocket(environment, resident);

    await runManagerCommand('add-manager', resident.complex, resident.email);

    await expect(recorder.waitForDisconnect()).resolves.toBeUndefined();
  });
});

describe('remove-manager', () => {
  it('removes the role and keeps the household membership', async () => {
    const resident = await createResident(environment);
    await createManager(environment, resident.complex, resident);

    await runManagerCommand('remove-manager', resident.complex, resident.email);

    expect((await resident.apiClient.get('/me')).body).toMatchObject({
      isManager: false,
      membership: { role: 'head' },
    });
  });

  it("disconnects the user's sockets", async () => {
    const complex = await createComplex(environment);
    const manager = await createManager(environment, complex);
    const recorder = await connectSocket(environment, manager);

    await runManagerCommand('remove-manager', complex, manager.email);

    await expect(recorder.waitForDisconnect()).resolves.toBeUndefined();
  });

  it('rejects an account that is not a manager', async () => {
    const { complex, email } = await createResident(environment);

    const { stderr } = await runManagerCommand(
      'remove-manager',
      complex,
      email,
    );

    expect(stderr).toBe(`error: Manager with email ${email} was not found`);
  });
});
