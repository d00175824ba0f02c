import { spawnTestServer } from '@dinbahi/dev-server/spawnTestServer';
import { startDevServer } from '@dinbahi/dev-server/startDevServer';
import { Manager } from 'socket.io-client';
import { afterAll, expect, it, onTestFinished } from 'vitest';

import { connectSocket, createOwner, createStaff, signInUser } from '../../test';
import { BODY, sendBroadcast } from '../features/broadcasts/test/builders';
import { createSocketPushGateway } from './createSocketPushGateway';

const CONNECT_PACKET_TYPE = 0;

// Every client connects to the child process, and every notification is sent from this one.
const secondProcess = await spawnTestServer();
const sendingServer = await startDevServer({
  databaseUrl: secondProcess.databaseUrl,
  createPushGateway: createSocketPushGateway,
});
const server = { ...sendingServer, db: sendingServer.context.db };

afterAll(async () => {
  await server.stop();
  await secondProcess.stop();
});

/** Records every packet. Unlike a Socket, a Manager keeps its WebSocket open after a refusal. */
async function connectTransport(token) {
  const manager = new Manager(secondProcess.url, {
    transports: ['websocket'],
    reconnection: false,
  });
  onTestFinished(() => void manager.engine.close());
  const packets = [];
  manager.on('packet', (packet) => packets.push(packet.data));

  await new Promise((resolve) => manager.once('open', resolve));
  manager.engine.send(`${CONNECT_PACKET_TYPE}${JSON.stringify({ token })}`);
  await new Promise((resolve) => manager.once('packet', resolve));

  return { engine: manager.engine, packets };
}

async function createRevokedToken({ userId }) {
  const { client, token } = await signInUser(server, userId);
  await client.post('/auth/sign-out').expect(204);
  return token;
}

it('reaches a client that is connected to a second server process', async () => {
  const owner = await createOwner(server);
  const { staffId, token } = await createStaff(server, owner);
  const { notifications } = await connectSocket(secondProcess, token);
  // The first broadcast may arrive through the replay at connection. The second must be relayed.
  await sendBroadcast(owner);
  await expect.poll(() => notifications).not.toEqual([]);

  const { id: broadcastId } = await sendBroadcast(owner);

  await expect
    .poll(() => notifications.at(-1))
    .toMatchObject({ title: 'Anil Agrawal', body: BODY, data: { broadcastId, staffId } });
});

it.each([
  ['no token', () => undefined],
  ['an unknown token', () => 'unknown-token'],
  ["the recipient's revoked token", createRevokedToken],
])('sends only a refusal to a client with %s', async (_name, createToken) => {
  const owner = await createOwner(server);
  const staff = await createStaff(server, owner);
  const refusedClient = await connectTransport(await createToken(staff));
  const ownerClient = await connectSocket(secondProcess, owner.token);
  const staffClient = await connectSocket(secondProcess, staff.token);

  await sendBroadcast(owner);

  await expect.poll(() => ownerClient.changes).not.toEqual([]);
  await expect.poll(() => staffClient.notifications).not.toEqual([]);
  expect(refusedClient.engine.readyState).toBe('open');
  expect(refusedClient.packets).toEqual([{ message: 'unauthenticated' }]);
});
