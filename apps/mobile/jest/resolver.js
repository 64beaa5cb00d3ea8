const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');

// The `.native` files of Worklets need its C++ runtime. The plain ones run anywhere.
module.exports = (request, options) => {
  const inWorklets = `${options.basedir}/${request}`.includes('/react-native-worklets/');
  const extensions = options.extensions?.filter((name) => !(inWorklets && name.includes('native')));
  return resolveForReactNative(request, { ...options, extensions });
};
