import { setTimeout as sleep } from 'node:timers/promises';
import { identifyResponseSchema, type IdentifyResponse } from '@petbreed/contract';

/** Asks a running server, and waits its turn when told to. */
export async function identify(server: string, photo: Uint8Array): Promise<IdentifyResponse> {
  const body = new FormData();
  body.append('photo', new Blob([photo]), 'photo');
  const response = await fetch(`${server}/identify`, { method: 'POST', body }).catch((cause) => {
    throw new Error(`No server answers at ${server}. Start one with npm run serve.`, { cause });
  });
  const text = await response.text();
  if (response.ok) return identifyResponseSchema.parse(JSON.parse(text));

  const retryAfter = response.headers.get('Retry-After');
  if (retryAfter === null) throw new Error(`The server answered ${response.status}: ${text}`);
  await sleep(Number(retryAfter) * 1000);
  return identify(server, photo);
}
