import { createFakeDevice } from '@dinbahi/dev-app/src/fakes/createFakeDevice';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { createCoreRuntime } from '../redux/createCoreRuntime';
import { api } from './api';
import { refetchTopics } from './refetchTopics';

const fetchSample = jest.fn();

const { getSample } = api.injectEndpoints({
  endpoints: (build) => ({
    getSample: build.query({ queryFn: fetchSample, providesTags: ['broadcasts'] }),
  }),
}).endpoints;

let runtime;

beforeEach(async () => {
  fetchSample.mockReset().mockResolvedValue({ data: 'sample' });
  runtime = createCoreRuntime(createFakeDevice(), '');
  await runtime.restored;
});
afterEach(() => runtime.stop());

it('refetches a finished read once', async () => {
  await runtime.store.dispatch(getSample.initiate());
  await flushPromises();

  runtime.store.dispatch(refetchTopics(['broadcasts']));

  await flushPromises();
  expect(fetchSample).toHaveBeenCalledTimes(2);
});

it.each([
  ['broadcasts', 2],
  ['leave', 1],
])('after a change of %s, has fetched a running read %i times', async (topic, expectedCount) => {
  void runtime.store.dispatch(getSample.initiate());

  runtime.store.dispatch(refetchTopics([topic]));

  await flushPromises();
  expect(fetchSample).toHaveBeenCalledTimes(expectedCount);
});
