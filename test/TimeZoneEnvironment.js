const { TestEnvironment } = require('jest-environment-node');

/**
 * Runs each test in testEnvironmentOptions.timeZone. A test can switch zone for its own duration
 * with the global setTimeZone: its process.env is a copy, so assigning TZ there has no effect.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.timeZone = config.projectConfig.testEnvironmentOptions.timeZone;
    this.originalTimeZone = getTimeZone();
    this.global.setTimeZone = setTimeZone;
  }

  async setup() {
    await super.setup();
    setTimeZone(this.timeZone);
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setTimeZone(this.timeZone);
  }

  async teardown() {
    // A worker process runs other projects' test files next.
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};

function getTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function setTimeZone(timeZone) {
  if (getTimeZone() === timeZone) return;
  process.env.TZ = timeZone;
  if (getTimeZone() !== timeZone) {
    throw new Error(`timeZone ${timeZone} did not take effect: the process is in ${getTimeZone()}`);
  }
}
