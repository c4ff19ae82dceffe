import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import {join} from 'node:path';

export async function findFreePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Runs the dev server as a child process. `ready` resolves once it listens on `port`. */
export function spawnDevServer(port: number, environment: Record<string, string>) {
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
    cwd: join(import.meta.dirname, '../..'),
    env: {...process.env, ...environment, PORT: String(port)},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const ready = new Promise<void>((resolve, reject) => {
    child.stdout.on('data', (output: Buffer) => {
      if (output.includes(url)) resolve();
      else process.stdout.write(output);
    });
    child.once('exit', code => reject(new Error(`The dev server exited with code ${code}.`)));
  });

  return {
    url,
    ready,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
