import { expect, it } from 'vitest';
import { createSocketPushSender } from '../../src/realtime/pushSender.ts';
import { createSecondSession } from '../support/accountRequests.ts';
import { createResident } from '../support/factories.ts';
import { sampleReports, sendReport } from '../support/serviceRequests.ts';
import { connectSocket } from '../support/SocketRecorder.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment({
  createPushSender: createSocketPushSender,
});

it('delivers a push over the socket of each session of the user', async () => {
  const resident = await createResident(environment);
  const sockets = [
    await connectSocket(environment, resident),
    await connectSocket(
      environment,
      await createSecondSession(environment, resident),
    ),
  ];

  await sendReport(resident, sampleReports.emergency);

  const messages = await Promise.all(
    sockets.map(socket => socket.waitForEvent('push:message')),
  );
  expect(messages).toMatchObject([
    { title: 'Fire detected' },
    { title: 'Fire detected' },
  ]);
});
