import NetInfo from '@react-native-community/netinfo';

export const createNetwork = (apiUrl) => {
  // iOS polls reachabilityUrl, which is a Google address by default.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
  });

  return {
    /** Calls `listener(isOnline)` with the current state, and again after each network change. */
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // A flag is null until NetInfo has determined it, which does not mean offline.
        listener(isConnected !== false && isInternetReachable !== false);
      }),
  };
};
