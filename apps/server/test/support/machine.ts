import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

export async function holdPort() {
  const holder = createServer().listen(0, '127.0.0.1');
  await once(holder, 'listening');
  return {
    port: (holder.address() as AddressInfo).port,
    release: () => new Promise((closed) => holder.close(closed)),
  };
}

export const isInstalled = (program: string) => !spawnSync(program, ['-V']).error;
