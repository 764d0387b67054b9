import NetInfo from '@react-native-community/netinfo';
import { MINUTE } from '@domain/time';

/** Online means that our own server answers, which an aircraft's Wi-Fi alone does not. */
export function watchConnection(
  clockUrl: string,
  listener: (online: boolean) => void,
): void {
  NetInfo.configure({
    reachabilityUrl: clockUrl,
    reachabilityTest: async response => response.ok,
    reachabilityLongTimeout: 5 * MINUTE,
    useNativeReachability: false,
  });
  // Null means that the check has not finished.
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false),
  );
}
