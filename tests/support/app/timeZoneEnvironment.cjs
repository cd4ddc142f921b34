const { testEnvironment } = require('jest-expo/ios/jest-preset');

/** Runs a test file in the `timeZone` of its options. Inside a test, `process.env` is only a copy. */
module.exports = class TimeZoneEnvironment extends require(testEnvironment) {
  constructor(config, context) {
    const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
    super(config, context);
    this.originalTimeZone = originalTimeZone;
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
