import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { inject, onTestFinished } from 'vitest';

const NODE_COMMAND = [process.execPath, 'server/dist/main.js'];

/** Runs the production build until the current test ends, with no variables but PATH and `env`. */
export function spawnServer(env: object, [program, ...args] = NODE_COMMAND) {
  const child = spawn(program, args, {
    cwd: inject('releaseDirectory'),
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const logLines = createInterface(child.stdout);
  const exited = Promise.all([once(child, 'close'), text(child.stderr)]).then(
    ([[exitCode], stderr]) => ({ exitCode, stderr }),
  );

  /** Resolves with the next log entry whose message is `message`. */
  function waitForLogEntry(message: string) {
    return new Promise((resolve, reject) => {
      logLines.on('line', (line) => {
        if (line.includes(`"msg":"${message}"`)) {
          resolve(JSON.parse(line));
        }
      });
      exited.then(({ exitCode, stderr }) => {
        reject(new Error(`Server exited with exitCode=${exitCode} before "${message}": ${stderr}`));
      });
    });
  }

  function killProcess(signal: NodeJS.Signals) {
    child.kill(signal);
    return exited;
  }

  onTestFinished(async () => {
    // A parent such as npm cannot forward SIGKILL to the server.
    await killProcess(program === process.execPath ? 'SIGKILL' : 'SIGTERM');
  });

  return { child, exited, waitForLogEntry, killProcess };
}
