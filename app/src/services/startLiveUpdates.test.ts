import { createFakeDevice } from '@dinbahi/dev-app/src/fakes/createFakeDevice';
import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';

import { signedIn } from '../redux/authSlice';
import { createCoreRuntime } from '../redux/createCoreRuntime';
import { api } from './api';
import { startLiveUpdates } from './startLiveUpdates';

// Fake timers rule out a real socket.
jest.mock('socket.io-client', () => ({ io: jest.fn() }));

const fetchSample = jest.fn();

const { getSample } = api.injectEndpoints({
  endpoints: (build) => ({
    getSample: build.query({ queryFn: fetchSample, providesTags: ['attendance'] }),
  }),
}).endpoints;

let runtime;
let socket;

beforeEach(async () => {
  socket = Object.assign(new EventEmitter(), { disconnect: jest.fn() });
  io.mockReturnValue(socket);
  fetchSample.mockReset().mockResolvedValue({ data: 'sample' });

  runtime = createCoreRuntime(createFakeDevice(), '');
  await runtime.restored;
  jest.useFakeTimers();
  const account = { user: { id: 'user-id' }, memberships: [] };
  runtime.store.dispatch(signedIn({ token: 'token', account }));
  startLiveUpdates(runtime);
});
afterEach(() => jest.useRealTimers());

it('refetches 3 times for 200 changes in 20 seconds', async () => {
  await runtime.store.dispatch(getSample.initiate());
  fetchSample.mockClear();

  for (let index = 0; index < 200; index += 1) {
    await jest.advanceTimersByTimeAsync(100);
    socket.emit('change', { topic: 'attendance' });
  }
  await jest.advanceTimersByTimeAsync(60_000);

  expect(fetchSample).toHaveBeenCalledTimes(3);
});

it('refetches without a delay after a single change', async () => {
  await runtime.store.dispatch(getSample.initiate());

  socket.emit('change', { topic: 'attendance' });
  await jest.advanceTimersByTimeAsync(0);

  expect(fetchSample).toHaveBeenCalledTimes(2);
});

it.each([
  ['attendance', 2],
  ['leave', 1],
])('after a change of %s, has fetched a running read %i times', async (topic, expectedCount) => {
  void runtime.store.dispatch(getSample.initiate());

  socket.emit('change', { topic });
  await jest.advanceTimersByTimeAsync(0);

  expect(fetchSample).toHaveBeenCalledTimes(expectedCount);
});
