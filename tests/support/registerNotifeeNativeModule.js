import { NativeModules } from 'react-native';

// notifee's JavaScript throws on import unless its native module exists.
NativeModules.NotifeeApiModule ??= { addListener: () => {}, removeListeners: () => {} };
