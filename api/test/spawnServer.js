import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const SERVER_PATH = fileURLToPath(new URL('../server.js', import.meta.url));

/** As in `npm start`. Under V8's default limit, garbage grows to three times the live heap. */
const HEAP_LIMIT_FLAG = '--max-old-space-size=1024';

/**
 * Starts server.js as a child process and resolves once it listens. `stop` (SIGTERM) and `kill`
 * (SIGKILL) resolve with `{exitCode, stderr}`. `onLogLine` receives each line of stdout.
 */
export async function spawnServer({ databaseUrl, port = 0, environment = {}, onLogLine }) {
  const child = spawn(process.execPath, [HEAP_LIMIT_FLAG, SERVER_PATH], {
    // The port is read from a log line of level info.
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: port,
      ...environment,
      LOG_LEVEL: 'info',
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exit = Promise.all([once(child, 'close'), readText(child.stderr)]).then(
    ([[exitCode], stderr]) => ({ exitCode, stderr }),
  );

  const boundPort = await new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      onLogLine?.(line);
      if (line.includes('"Server listening"')) resolve(JSON.parse(line).port);
    });
    exit.then(({ exitCode, stderr }) => {
      reject(new Error(`server.js exited with code ${exitCode}: ${stderr}`));
    }, reject);
  });

  function sendSignal(signal) {
    child.kill(signal);
    return exit;
  }

  return {
    baseUrl: `http://127.0.0.1:${boundPort}`,
    port: boundPort,
    pid: child.pid,
    stop: () => sendSignal('SIGTERM'),
    kill: () => sendSignal('SIGKILL'),
  };
}
