import { exitWithStartupError } from '@dinbahi/server/exitWithStartupError';
import { stopOnSignals } from '@dinbahi/server/stopOnSignals';

import { startCheckpointListServer } from './checkpointListServer';
import { createDevelopmentDatabaseIfMissing, DEVELOPMENT_DATABASE_URL } from './databases';
import { seedDemoOnce } from './demo/seedDemoOnce';
import { API_PORT, CHECKPOINT_LIST_PORT } from './devAddresses';
import { printInstructions } from './printInstructions';
import { startDevServer, type DevServer } from './startDevServer';
import { startMetroServers } from './startMetroServers';

async function startSeededServer(): Promise<DevServer> {
  await createDevelopmentDatabaseIfMissing();

  let isSeeding = true;
  const server = await startDevServer({
    databaseUrl: DEVELOPMENT_DATABASE_URL,
    port: API_PORT,
    host: '0.0.0.0',
    onEmail({ to, subject }) {
      if (!isSeeding) {
        console.log(`[mail] ${to}: ${subject}`);
      }
    },
  });

  await seedDemoOnce(server, Date.now(), () => console.log('Creating the demo business...'));
  isSeeding = false;

  server.clock.followSystemTime();
  return server;
}

const server = await startSeededServer().catch(exitWithStartupError);
const checkpointList = await startCheckpointListServer(
  server.context.db,
  CHECKPOINT_LIST_PORT,
).catch(exitWithStartupError);
const metroServers = startMetroServers(checkpointList.url);

let isStopping = false;
stopOnSignals(async () => {
  isStopping = true;
  await Promise.all([metroServers.stop(), checkpointList.stop(), server.stop()]);
});
printInstructions();

await metroServers.exited;
if (!isStopping) {
  process.exitCode = 1;
  process.kill(process.pid, 'SIGTERM');
}
