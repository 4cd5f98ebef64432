const TestEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Gives tests `setTimeZone`. Their own `process.env` is a copy, so setting TZ there does nothing. */
module.exports = class ZoneEnvironment extends TestEnvironment {
  #original = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => (process.env.TZ = zone);
  }

  async teardown() {
    if (this.#original === undefined) delete process.env.TZ;
    else process.env.TZ = this.#original;
    await super.teardown();
  }
};
