const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver.js');

const NODE_PACKAGE =
  /(^|node_modules\/)(@?firebase|@google-cloud|@grpc|google-|gaxios|jwks-rsa|jose)/;

/** Firebase's phone build needs XMLHttpRequest, which Jest lacks, so tests load its Node build. */
module.exports = (request, options) => {
  const isNodePackage = NODE_PACKAGE.test(request) || NODE_PACKAGE.test(options.basedir);
  const conditions = isNodePackage ? ['node', 'require', 'default'] : options.conditions;
  return resolveReactNativeModule(request, { ...options, conditions });
};
