// Runs the Expo CLI with its telemetry, version checks and network discovery turned off.
const lanNetwork = require('lan-network');

Object.assign(process.env, {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
});

// Even offline, the CLI finds its LAN address by opening a socket to a public address.
const LOOPBACK = {iname: null, address: '127.0.0.1', gateway: null, internal: true};
lanNetwork.lanNetwork = async () => LOOPBACK;
lanNetwork.lanNetworkSync = () => LOOPBACK;

require('expo/bin/cli');
