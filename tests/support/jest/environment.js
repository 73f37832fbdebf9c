const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { WebSocket } = require('ws');

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  #timers = [];

  async setup() {
    await super.setup();
    for (const name of ['setTimeout', 'setInterval']) {
      this.global[name] = (...args) => {
        const timer = globalThis[name](...args);
        this.#timers.push(timer);
        return timer;
      };
    }
    // The jest-expo setup files replace Node's network classes with mocks.
    this.global.nodeNetwork = {
      fetch,
      FormData,
      Headers,
      Request,
      Response,
      AbortController,
      AbortSignal,
      WebSocket,
    };
  }

  /** A pending timer, such as a request's timeout, would keep the worker process from exiting. */
  async teardown() {
    this.#timers.forEach((timer) => clearTimeout(timer));
    await super.teardown();
  }
};
