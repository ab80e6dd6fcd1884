module.exports = {
  dependencies: {
    // Its podspec requires RCT-Folly, which React Native's prebuilt pods no longer include.
    // On iOS, src/services/imageResizer.js uses react-native-nitro-image.
    '@bam.tech/react-native-image-resizer': { platforms: { ios: null } },
    // Its pod would copy every icon font. The Xcode project references the one that the app uses.
    'react-native-vector-icons': { platforms: { ios: null } },
  },
};
