const { TestEnvironment } = require('jest-environment-node');

// A test file sees only a copy of process.env, so it cannot change the time zone itself.
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.timeZone = config.projectConfig.testEnvironmentOptions.timeZone;
  }

  async setup() {
    await super.setup();
    this.originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    process.env.TZ = this.timeZone;
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
