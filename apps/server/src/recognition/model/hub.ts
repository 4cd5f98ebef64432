import { STATUS_CODES } from 'node:http';
import type { Dispatcher } from 'undici';

/** Why the hub gave no bytes, and what the user can do about it. */
export class HubError extends Error {
  constructor(
    reason: string,
    readonly advice: string,
    /** The least wait before another try, or null when trying again cannot help. */
    readonly retrySeconds: number | null = null,
  ) {
    super(reason);
  }
}

const SILENCE_MS = 30_000;
const CHECK_ENDPOINT = 'Check HF_ENDPOINT, if it is set.';
const CHECK_PROXY = 'Check HTTPS_PROXY, HTTP_PROXY and NO_PROXY.';
const CHECK_CONNECTION = 'Check the connection (behind a proxy, HTTPS_PROXY), then start again.';

const NETWORK_FAULTS: Partial<Record<string, string>> = {
  UND_ERR_SOCKET: 'the connection dropped',
  ECONNRESET: 'the connection dropped',
  UND_ERR_HEADERS_TIMEOUT: 'no answer came',
  UND_ERR_BODY_TIMEOUT: 'the connection went silent',
};

/** The header holds either seconds or a date. */
function secondsAskedFor(retryAfter = '0'): number {
  const seconds = /^\d+$/.test(retryAfter)
    ? Number(retryAfter)
    : Math.ceil((Date.parse(retryAfter) - Date.now()) / 1000);
  return seconds > 0 ? seconds : 0;
}

function explainStatus({ statusCode, headers }: Dispatcher.ResponseData): HubError {
  if (statusCode === 200) return new HubError('it does not serve byte ranges', CHECK_ENDPOINT);
  const reason = `it answered ${statusCode} ${STATUS_CODES[statusCode] ?? ''}`.trim();
  const willPass = statusCode === 408 || statusCode === 429 || statusCode >= 500;
  if (!willPass) return new HubError(reason, CHECK_ENDPOINT);
  const seconds = secondsAskedFor(headers['retry-after']?.toString());
  const when = seconds > 0 ? `in ${Math.ceil(seconds / 60)} min` : 'later';
  return new HubError(reason, `Start again ${when}.`, seconds);
}

function explainNetworkError({ code = '', message }: NodeJS.ErrnoException): HubError {
  const proxyStatus = /^Proxy response \((\d+)\)/.exec(message)?.[1];
  if (proxyStatus) {
    const retrySeconds = Number(proxyStatus) >= 500 ? 0 : null;
    return new HubError(`the proxy answered ${proxyStatus}`, CHECK_PROXY, retrySeconds);
  }
  if (/CERT|UNABLE_TO_VERIFY/.test(code)) {
    return new HubError(
      `its certificate is not trusted (${message})`,
      "If a proxy inspects HTTPS, set NODE_EXTRA_CA_CERTS to that proxy's certificate.",
    );
  }
  // A name with several addresses fails with a code and no message.
  return new HubError(NETWORK_FAULTS[code] ?? (message || code), CHECK_CONNECTION, 0);
}

export const hubAddress = () =>
  (process.env.HF_ENDPOINT || 'https://huggingface.co').replace(/\/$/, '');

/** Yields the bytes from `start` up to `end`, through the environment's proxy. Throws a HubError. */
export async function* fetchRange(path: string, start: number, end: number) {
  const url = `${hubAddress()}/${path}`;
  if (!/^https?:/.test(url) || !URL.canParse(url)) {
    throw new HubError('that is not a web address', CHECK_ENDPOINT);
  }
  // Most starts download nothing, and loading this changes the process's own fetch.
  const { EnvHttpProxyAgent, interceptors, request } = await import('undici');
  let agent: Dispatcher;
  try {
    agent = new EnvHttpProxyAgent();
  } catch {
    throw new HubError('a proxy is not an address like http://proxy:3128', CHECK_PROXY);
  }

  try {
    const response = await request(url, {
      dispatcher: agent.compose(interceptors.redirect({ maxRedirections: 10 })),
      headers: { Range: `bytes=${start}-${end - 1}` },
      headersTimeout: 2 * SILENCE_MS,
      bodyTimeout: SILENCE_MS,
    });
    if (response.statusCode !== 206) {
      await response.body.dump({ limit: 1 });
      throw explainStatus(response);
    }
    let missing = end - start;
    for await (const chunk of response.body as AsyncIterable<Buffer>) {
      missing -= chunk.length;
      if (missing < 0) throw new HubError('it sent more than was asked for', CHECK_ENDPOINT);
      yield chunk;
    }
    if (missing > 0) throw new HubError('the connection dropped', CHECK_CONNECTION, 0);
  } catch (error) {
    throw error instanceof HubError ? error : explainNetworkError(error as Error);
  } finally {
    await agent.destroy();
  }
}
