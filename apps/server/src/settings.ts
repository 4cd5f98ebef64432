import { resolve } from 'node:path';
import { z } from 'zod';
import { defaultModelDir } from './recognition/model/prepare';

function wholeNumber(min: number, max: number) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z
    .string()
    .refine((text) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max, error)
    .transform(Number);
}

const commaList = (text: string) =>
  text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean);

const webAddress = z.url({ protocol: /^https?$/ });

const origins = z
  .string()
  .transform(commaList)
  .refine(
    (list) => list.every((item) => item === '*' || webAddress.safeParse(item).success),
    'must be * or origins such as https://pets.example.com, separated by commas',
  )
  .transform((list) => list.map((item) => (item === '*' ? item : new URL(item).origin)));

const proxyAddress = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

const proxies = z
  .string()
  .transform((text) => (/^\d$/.test(text) ? Number(text) : commaList(text)))
  .refine(
    (value) =>
      typeof value === 'number' || value.every((item) => proxyAddress.safeParse(item).success),
    'must be the number of proxies, or their addresses or subnets separated by commas',
  );

/** Each description is the setting's line in `--help`. */
export const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1').describe('Address to listen on (default 127.0.0.1)'),
  PORT: wholeNumber(0, 65_535).default(8787).describe('Port, or 0 for any free one (default 8787)'),
  MODEL_DIR: z
    .string()
    .transform((folder) => resolve(folder))
    .default(defaultModelDir)
    .describe(`Folder of the model (default ${defaultModelDir})`),
  CORES: wholeNumber(1, 256).optional().describe('Cores for the model (default all)'),
  MAX_QUEUE: wholeNumber(1, 1000)
    .optional()
    .describe('Photos that may wait for the model (default 64)'),
  UPLOAD_TIMEOUT_SECONDS: wholeNumber(1, 600)
    .default(30)
    .describe('Time allowed for one upload (default 30)'),
  RATE_LIMIT_PER_MINUTE: wholeNumber(0, 1_000_000)
    .default(120)
    .describe('Photos a minute for one client, or 0 for no limit (default 120)'),
  TRUST_PROXY: proxies
    .optional()
    .describe('Number of proxies in front, or their addresses (default none)'),
  CORS_ORIGINS: origins
    .optional()
    .describe('Web origins to admit (default pages served by this machine)'),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info')
    .describe('info, warn, error or silent (default info)'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Reads the settings from environment variables. An empty variable counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = settingsSchema.safeParse(given);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${message}, but it is "${given[name]}".`;
  });
  throw new Error(problems.join('\n'));
}
