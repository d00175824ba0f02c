export interface FakePermission<Status> {
  get(): Promise<Status | 'granted'>;
  request(): Promise<Status | 'granted'>;
  /**
   * `promptResult` is the status after the next request. By default an `undetermined` permission
   * becomes `granted` and any other stays unchanged.
   */
  set(status: Status, promptResult?: Status): void;
}

/** Starts as `granted`. */
export function createFakePermission<Status extends string>(): FakePermission<Status> {
  let currentStatus: Status | 'granted' = 'granted';
  let statusAfterPrompt: Status | 'granted' = 'granted';

  return {
    get: async () => currentStatus,
    async request() {
      currentStatus = statusAfterPrompt;
      return currentStatus;
    },
    set(status, promptResult) {
      currentStatus = status;
      statusAfterPrompt = promptResult ?? (status === 'undetermined' ? 'granted' : status);
    },
  };
}
