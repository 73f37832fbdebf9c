const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { WebSocket } = require('ws');

/** Exposes Node's network classes, which the jest-expo setup files replace with mocks. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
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
};
