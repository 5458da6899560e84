import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Serves the dev entry with Expo, as `npm run dev` does. */
export async function startDevEntry(apiUrl: string) {
  const port = await findFreePort();
  const expoArguments = ['start', '--localhost', '--port', String(port)];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: path.join(__dirname, '../../dev'),
    env: {
      ...process.env,
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_UNSTABLE_HEADLESS: '1',
      NODE_ENV: 'development',
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exit = once(expo, 'exit');

  let output = '';
  await new Promise((resolve, reject) => {
    for (const stream of [expo.stdout, expo.stderr]) {
      stream.on('data', (data) => {
        output += data;
        if (output.includes('Waiting on')) resolve(undefined);
      });
    }
    void exit.then(() => reject(new Error(`Expo exited before it was ready: ${output}`)));
  });

  return {
    url: `http://localhost:${port}`,
    async stop() {
      expo.kill();
      await exit;
    },
  };
}
