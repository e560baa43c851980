import { expect, it } from 'vitest';
import { sendCommand } from '../support/deviceRequests.ts';
import { createResident } from '../support/factories.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

function createResidents(residentCount) {
  return Promise.all(
    Array.from({ length: residentCount }, () => createResident(environment)),
  );
}

it("returns each household's own state for simultaneous commands", async () => {
  const residents = await createResidents(5);

  const responses = await Promise.all(
    residents.map((resident, index) =>
      sendCommand(resident, 'livingLight', { brightness: index }),
    ),
  );

  expect(responses.map(({ body }) => body.device.state.brightness)).toEqual([
    0, 1, 2, 3, 4,
  ]);
});

it("accepts only the owner's among simultaneous commands for one device", async () => {
  const residents = await createResidents(4);
  const { deviceIds } = residents[1];

  const responses = await Promise.all(
    residents.map(resident =>
      sendCommand({ ...resident, deviceIds }, 'livingLight', { power: true }),
    ),
  );

  expect(responses.map(({ status }) => status)).toEqual([404, 200, 404, 404]);
});
