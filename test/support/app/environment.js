const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// A pooled connection can go stale during a slow first render, and the next request would then fail.
function fetchWithoutKeepAlive(url, options = {}) {
  return fetch(url, { ...options, headers: { ...options.headers, Connection: 'close' } });
}

module.exports = class NetworkedEnvironment extends ReactNativeEnvironment {
  // Runs after `setupFiles`, so it replaces the fetch stub of jest-expo with Node's own.
  async setup() {
    await super.setup();
    this.global.fetch = fetchWithoutKeepAlive;
  }
};
