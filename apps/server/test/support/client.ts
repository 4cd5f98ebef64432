import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { errorResponseSchema } from '@petbreed/contract';
import { expect } from 'vitest';

export const MB = 1024 * 1024;
export const FORM_TYPE = 'multipart/form-data; boundary=edge';
export const FORM_START =
  '--edge\r\nContent-Disposition: form-data; name="photo"; filename="photo.jpg"\r\n\r\n';
export const FORM_END = '\r\n--edge--\r\n';

export async function call(url: string, init?: RequestInit) {
  const response = await fetch(url, init);
  return { status: response.status, headers: response.headers, body: await response.json() };
}

export function sendPhoto(
  url: string,
  photo: Uint8Array | string,
  { field = 'photo', name = 'photo.jpg', type = 'image/jpeg', ...init }: any = {},
) {
  const body = new FormData();
  body.append(field, new Blob([photo], { type }), name);
  return call(`${url}/identify`, { method: 'POST', body, ...init });
}

/** Begins an upload whose pace the test sets. Without a length it is sent in chunks. */
export function beginUpload(url: string, headers = {}) {
  const upload = request(`${url}/identify`, {
    method: 'POST',
    agent: false,
    headers: { 'Content-Type': FORM_TYPE, ...headers },
  });
  const reply = once(upload, 'response').then(async ([response]) => ({
    status: response.statusCode,
    headers: new Headers(response.headers),
    body: await json(response),
  }));
  // An upload that the test abandons ends in a reset.
  reply.catch(() => {});
  upload.on('error', () => {});
  upload.write(FORM_START);
  return {
    reply,
    write: (bytes: Uint8Array | string) => new Promise((sent) => upload.write(bytes, sent)),
    finish: () => new Promise<void>((sent) => upload.end(FORM_END, sent)),
    leave: () => upload.destroy(),
  };
}

export function expectRefusal(reply, status: number, code: string, cause: RegExp) {
  expect(reply.headers.get('Content-Type')).toMatch(/^application\/json/);
  const { error } = errorResponseSchema.parse(reply.body);
  expect({ status: reply.status, code: error.code }).toEqual({ status, code });
  expect(error.message).toMatch(cause);
}
