const SkiaEnvironment = require('../../support/skiaEnvironment');

/** Adds `setTimeZone`. A test cannot set TZ itself, because Jest gives it a copy of `process`. */
module.exports = class IntegrationEnvironment extends SkiaEnvironment {
  #timers = [];

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => (process.env.TZ = timeZone);
    // The query cache's garbage collection timers would otherwise keep the worker alive.
    this.global.setTimeout = (...parameters) => {
      this.#timers.push(setTimeout(...parameters));
      return this.#timers.at(-1);
    };
  }

  async teardown() {
    this.#timers.forEach((timer) => clearTimeout(timer));
    await super.teardown();
  }
};
