const { TestEnvironment } = require('jest-environment-node');

const OWN_ZONE = process.env.TZ;

/** Gives tests `setTimeZone`. Their own `process.env` is a copy that the clock never reads. */
module.exports = class ZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
  }

  async teardown() {
    if (OWN_ZONE === undefined) delete process.env.TZ;
    else process.env.TZ = OWN_ZONE;
    await super.teardown();
  }
};
