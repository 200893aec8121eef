import NetInfo from '@react-native-community/netinfo';

/** Creates the `network` service, which reads the system's state and sends no request. */
export function createNetwork() {
  // By default the library requests a Google URL every 60 seconds.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // `isConnected` is null while the state is unknown.
    subscribe: onChange => NetInfo.addEventListener(state => onChange(state.isConnected !== false)),
  };
}
