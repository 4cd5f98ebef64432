import { createRequire } from 'node:module';

// The app's own record builders. Its package is CommonJS, so they cannot be imported by name.
const require = createRequire(import.meta.url);

export const {
  aMoment,
  anEntry,
  anIdentification,
  aPet,
  aReminder,
  aWeighing,
} = require('../../apps/mobile/test/support/records');
export const { FULL_HOUSEHOLD, household } = require('../../apps/mobile/test/support/household');
