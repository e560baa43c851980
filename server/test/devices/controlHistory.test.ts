import { expect, it } from 'vitest';
import { sendCommand } from '../support/deviceRequests.ts';
import { createResident } from '../support/factories.ts';
import { fetchBody } from '../support/householdRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

/** Adds 22 rows for the living room light, with brightness 1 to 22 and one timestamp. */
async function createResidentWithHistory() {
  const resident = await createResident(environment);
  for (let brightness = 1; brightness <= 22; brightness++) {
    await sendCommand(resident, 'livingLight', { brightness });
  }
  return resident;
}

it('lists the last 20 rows of one device, newest first', async () => {
  const resident = await createResidentWithHistory();
  await sendCommand(resident, 'ventilation', { level: 'low' });

  const rows = await fetchBody(
    resident,
    `/devices/${resident.deviceIds.livingLight}/history`,
  );

  expect(rows).toHaveLength(20);
  expect([rows[0].command, rows[19].command]).toEqual([
    { brightness: 22 },
    { brightness: 3 },
  ]);
});

it('continues a page without gaps or repeats after a row is added', async () => {
  const resident = await createResidentWithHistory();
  const { nextCursor } = await fetchBody(resident, '/control-logs');
  await sendCommand(resident, 'ventilation', { level: 'low' });

  const secondPage = await fetchBody(resident, '/control-logs', {
    cursor: nextCursor,
  });

  expect(secondPage).toMatchObject({
    items: [{ command: { brightness: 2 } }, { command: { brightness: 1 } }],
    nextCursor: null,
  });
});
