import NetInfo from '@react-native-community/netinfo';
import {backendUrl} from './backendUrl';

// Left alone, NetInfo polls a Google address. What counts is whether the backend answers.
NetInfo.configure({
  reachabilityUrl: `${backendUrl}/ping`,
  reachabilityMethod: 'HEAD',
  reachabilityTest: async response => response.status === 204,
  useNativeReachability: false,
});

/** Reports the current state, then each change. Not known yet counts as connected. */
export function onConnectionChange(handler) {
  let reported;
  return NetInfo.addEventListener(state => {
    const isConnected = state.isConnected !== false && state.isInternetReachable !== false;
    if (isConnected !== reported) {
      reported = isConnected;
      handler(isConnected);
    }
  });
}
