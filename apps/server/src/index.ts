#!/usr/bin/env node
import { pino } from 'pino';
import manifest from '../package.json';
import { createApp } from './app';
import { HELP, readOptions } from './command-line';
import { showDownloadProgress } from './lib/download-progress';
import { listen } from './lib/listen';
import { startRecognition } from './recognition/pool';
import { prepareModel } from './recognition/model/prepare';
import { readSettings, type Settings } from './settings';

/**
 * Resolves on a signal, or when a parent that started the server with a channel lets go of it. The
 * handlers stay, since npm passes on a Ctrl-C that the terminal has already delivered.
 */
function stopRequest(): Promise<void> {
  return new Promise((stop) => {
    for (const event of ['SIGTERM', 'SIGINT', 'disconnect']) process.on(event, stop);
    if (process.connected === false) stop();
  });
}

async function serve(settings: Settings) {
  const logger = pino({ level: settings.LOG_LEVEL });
  const recognition = await startRecognition({
    modelDir: settings.MODEL_DIR,
    cores: settings.CORES,
    maxQueue: settings.MAX_QUEUE,
  });
  try {
    const stopped = stopRequest();
    const listener = await listen(createApp(recognition, settings, logger), settings);
    logger.info({ url: listener.url }, 'listening');
    if (process.connected) process.send?.({ url: listener.url });

    await stopped;
    logger.info('stopping');
    await listener.close();
  } finally {
    await recognition.close();
  }
}

async function main() {
  const options = readOptions(process.argv.slice(2));
  if (options.help) return console.log(HELP);
  if (options.version) return console.log(manifest.version);

  const settings = readSettings(process.env);
  await prepareModel(settings.MODEL_DIR, showDownloadProgress(process.stderr));
  if (options['download-model']) return console.log(`The model is in ${settings.MODEL_DIR}`);
  await serve(settings);
}

try {
  await main();
} catch (error) {
  console.error(`\npetbreed-server: ${(error as Error).message}`);
  process.exitCode = 1;
}
if (process.connected) process.disconnect();
