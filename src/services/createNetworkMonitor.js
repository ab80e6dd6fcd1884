import NetInfo from '@react-native-community/netinfo';

/**
 * Reports the link state only, where null (not yet known) counts as online. The reachability probe
 * is off: it polls a Google address, and it times out on a weak signal that still carries requests.
 */
export const createNetworkMonitor = () => {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
};
