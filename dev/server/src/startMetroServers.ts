import { fileURLToPath } from 'node:url';

import { concurrently } from 'concurrently';

import { getPhoneApiUrl, LOCAL_API_URL, METRO_PORT, PREVIEW_PORT } from './devAddresses';

// The app uses no Expo account service, and without a network Expo's CLI only starts offline.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1' };

interface MetroServers {
  /** Resolves when both have exited. The exit of one stops the other. */
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

function getWorkspaceDirectory(workspace: string): string {
  return fileURLToPath(new URL(`../../../${workspace}`, import.meta.url));
}

/** Starts Metro for the phone app and the web version, and Metro for the browser preview. */
export function startMetroServers(checkpointListUrl: string): MetroServers {
  const { commands, result } = concurrently(
    [
      {
        name: 'app',
        command: `expo start --dev-client --port ${METRO_PORT}`,
        cwd: getWorkspaceDirectory('app'),
        env: {
          ...EXPO_ENVIRONMENT,
          EXPO_PUBLIC_API_URL: getPhoneApiUrl(),
          EXPO_PUBLIC_WEB_API_URL: getPhoneApiUrl(),
        },
      },
      {
        name: 'preview',
        command: `expo start --port ${PREVIEW_PORT}`,
        cwd: getWorkspaceDirectory('dev/app'),
        env: {
          ...EXPO_ENVIRONMENT,
          EXPO_PUBLIC_API_URL: LOCAL_API_URL,
          EXPO_PUBLIC_CHECKPOINT_LIST_URL: checkpointListUrl,
        },
      },
    ],
    { prefix: 'name', killOthersOn: ['success', 'failure'] },
  );
  const exited = Promise.allSettled([result]);

  return {
    exited,
    async stop() {
      commands.forEach((command) => command.kill());
      await exited;
    },
  };
}
