import type {
  Checkpoint,
  CheckpointInput,
  CheckpointList,
  CreateCheckpointInput,
} from '@dinbahi/domain/outlets';

import type { AppDispatch } from '../redux/store';
import { api, invalidateOnSuccess } from './api';
import { upsertById } from './upsertById';

const invalidatesTags = invalidateOnSuccess('checkpoints');

const checkpointsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listCheckpoints: build.query<CheckpointList, string>({
      query: (outletId) => ({ url: `/outlets/${outletId}/checkpoints` }),
      providesTags: ['checkpoints'],
    }),
    createCheckpoint: build.mutation<Checkpoint, CreateCheckpointInput & { outletId: string }>({
      query: ({ outletId, ...data }) => ({
        method: 'POST',
        url: `/outlets/${outletId}/checkpoints`,
        data,
      }),
      onQueryStarted: cacheCheckpoint,
      invalidatesTags,
    }),
    renameCheckpoint: build.mutation<Checkpoint, CheckpointInput & { checkpointId: string }>({
      query: ({ checkpointId, ...data }) => ({
        method: 'PATCH',
        url: `/checkpoints/${checkpointId}`,
        data,
      }),
      invalidatesTags,
    }),
    removeCheckpoint: build.mutation<void, string>({
      query: (checkpointId) => ({ method: 'DELETE', url: `/checkpoints/${checkpointId}` }),
      invalidatesTags,
    }),
    allowRelocation: build.mutation<Checkpoint, string>({
      query: (checkpointId) => ({
        method: 'POST',
        url: `/checkpoints/${checkpointId}/allow-relocation`,
      }),
      invalidatesTags,
    }),
    revokeCheckpoint: build.mutation<Checkpoint, string>({
      query: (checkpointId) => ({ method: 'POST', url: `/checkpoints/${checkpointId}/revoke` }),
      onQueryStarted: cacheCheckpoint,
      invalidatesTags,
    }),
  }),
});

/** Writes a new secret to the cached list, so that a failed refetch never leaves a revoked code to print. */
async function cacheCheckpoint(
  _argument: unknown,
  {
    dispatch,
    queryFulfilled,
  }: { dispatch: AppDispatch; queryFulfilled: Promise<{ data: Checkpoint }> },
): Promise<void> {
  const result = await queryFulfilled.catch(() => null);
  if (result) {
    dispatch(
      checkpointsApi.util.updateQueryData(
        'listCheckpoints',
        result.data.outletId,
        ({ checkpoints }) => upsertById(checkpoints, result.data),
      ),
    );
  }
}

export const {
  useAllowRelocationMutation,
  useCreateCheckpointMutation,
  useListCheckpointsQuery,
  useRemoveCheckpointMutation,
  useRenameCheckpointMutation,
  useRevokeCheckpointMutation,
} = checkpointsApi;
