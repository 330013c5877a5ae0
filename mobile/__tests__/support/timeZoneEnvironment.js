const { TestEnvironment } = require('jest-environment-node');

/**
 * Runs a test file in the zone of its `@timeZone` docblock pragma. A test cannot set the zone itself, because its
 * `process.env` is a copy.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    const previousTimeZone = process.env.TZ;
    process.env.TZ = context.docblockPragmas.timeZone;
    super(config, context);
    this.previousTimeZone = previousTimeZone;
  }

  async teardown() {
    if (this.previousTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.previousTimeZone;
    await super.teardown();
  }
};
