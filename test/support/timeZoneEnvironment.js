const { testEnvironment } = require('@react-native/jest-preset/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/** Adds a global `setTimeZone`. A test cannot set `process.env.TZ` itself, because Jest gives it a copy of `process.env`. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
