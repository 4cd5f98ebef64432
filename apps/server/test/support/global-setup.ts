import { buildServer } from '../../build.js';
import { settingsSchema } from '../../src/settings';
import { isInstalled } from './machine';

const NEEDED_BY_SOME_TESTS = { PHOTOS_DIR: 'real pet photos', FORMATS_DIR: 'photo formats' };

export async function setup() {
  await buildServer();
  // The servers under test inherit the environment, and should run with their defaults.
  for (const name in settingsSchema.shape) if (name !== 'MODEL_DIR') process.env[name] = '';

  const skipped = [
    ...Object.entries(NEEDED_BY_SOME_TESTS)
      .filter(([setting]) => !process.env[setting])
      .map(([setting, subject]) => `${setting} is not set: skipping the tests on ${subject}.`),
    ...['strace', 'nginx']
      .filter((program) => !isInstalled(program))
      .map((program) => `${program} is not installed: skipping the tests that use it.`),
  ];
  for (const line of skipped) console.warn(line);
}
