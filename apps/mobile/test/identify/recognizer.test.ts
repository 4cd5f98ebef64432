import { File, Paths } from 'expo-file-system';
import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import NativeFormData from 'react-native/Libraries/Network/FormData';

import { withDeadline } from '@/lib/recognizer/deadline';
import { httpRecognizer } from '@/lib/recognizer/httpRecognizer';

const photo = new File(Paths.document, 'pending.jpg');
const identify = (uri = photo.uri) => httpRecognizer.identify(uri, new AbortController().signal);
const answer = (status: number, body = '') =>
  (global.fetch = jest
    .fn()
    .mockResolvedValue({ status, ok: status < 300, text: async () => body }));

beforeAll(() => {
  // The FormData that a phone has.
  jest.requireActual('expo/src/winter/FormData').installFormDataPatch(NativeFormData);
  global.FormData = NativeFormData;
  photo.write('JPEG BYTES');
});

test('the upload is a form that Expo’s own fetch can encode', async () => {
  const fetch = answer(200, '{"species":"none","candidates":[]}');
  await expect(identify()).resolves.toEqual({ species: 'none', candidates: [] });

  const [url, request] = fetch.mock.calls[0];
  const { body } = await convertFormDataAsync(request.body);
  expect(url).toMatch(/\/identify$/);
  expect(request.headers).toBeUndefined();
  expect(Buffer.from(body).toString()).toMatch(/name="photo"; filename="pending.jpg".*JPEG BYTES/s);
});

test.each([
  [400, '', 'refused'],
  [413, '<html>', 'refused'],
  [408, '', 'tooSlow'],
  [429, '', 'busy'],
  [503, '', 'busy'],
  [511, '<html>', 'signIn'],
  [404, '', 'serviceError'],
  [500, '', 'serviceError'],
  [200, '<html>Sign in to the Wi-Fi</html>', 'badReply'],
  [200, '{"species":"fox","candidates":[]}', 'badReply'],
  [200, '{"species":"dog","candidates":[{"name":"Pug","confidence":72}]}', 'badReply'],
])('status %d with body "%s" fails as %s', async (status, body, reason) => {
  answer(status, body);
  await expect(identify()).rejects.toMatchObject({ reason });
});

test('a missing file is not taken for a lost connection', async () => {
  const fetch = answer(200);
  await expect(identify(new File(Paths.document, 'gone.jpg').uri)).rejects.toMatchObject({
    reason: 'photoLost',
  });
  expect(fetch).not.toHaveBeenCalled();
});

test('the 30 seconds cover a reply whose body never ends', async () => {
  jest.useFakeTimers();
  global.fetch = jest.fn().mockResolvedValue({ ok: true, text: () => new Promise(() => {}) });
  const controller = new AbortController();
  const failure = withDeadline(controller, (signal) =>
    httpRecognizer.identify(photo.uri, signal),
  ).catch((error) => error);

  await jest.advanceTimersByTimeAsync(29_999);
  expect(controller.signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(controller.signal.aborted).toBe(true);
  expect(await failure).toMatchObject({ reason: 'tooSlow' });
  jest.useRealTimers();
});
