import { parseArgs } from 'node:util';
import { settingsSchema } from './settings';

const row = (name: string, meaning = '') => `  ${name.padEnd(24)}${meaning}`;

export const HELP = [
  'Usage: petbreed-server [option]',
  '',
  'Serves POST /identify and GET /health. The first start downloads the model.',
  '',
  'Options:',
  row('--download-model', 'Put the model in MODEL_DIR, then exit'),
  row('-v, --version', 'Print the version'),
  row('-h, --help', 'Print this help'),
  '',
  'Settings, as environment variables:',
  ...Object.entries(settingsSchema.shape).map(([name, { description }]) => row(name, description)),
  row('HF_ENDPOINT', 'Where the model comes from (default https://huggingface.co)'),
  row('HTTPS_PROXY', 'Proxy for that download; HTTP_PROXY and NO_PROXY are read too'),
].join('\n');

export function readOptions(args: string[]) {
  try {
    return parseArgs({
      args,
      options: {
        'download-model': { type: 'boolean' },
        version: { type: 'boolean', short: 'v' },
        help: { type: 'boolean', short: 'h' },
      },
    }).values;
  } catch (error) {
    throw new Error(`${(error as Error).message}\n\n${HELP}`, { cause: error });
  }
}
