// A worker thread does not inherit the TypeScript loader of tsx or Vitest.
import { register } from 'tsx/esm/api';

register();

const worker = await import('@dinbahi/server/pdf/worker');

export default worker.default;
