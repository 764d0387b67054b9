const resolve = require('react-native-reanimated/jest/resolver');

// Jest would pick Firebase's build for Node; phones run the one for React Native.
module.exports = (request, options) =>
  resolve(request, {
    ...options,
    conditions: /^@?firebase/.test(request)
      ? ['react-native', 'default']
      : options.conditions,
  });
