const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Adds a global `setTimeZone`, because a test's `process.env` is a copy that `Date` ignores. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  initialTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
