import {NativeEventEmitter, NativeModules} from 'react-native';

/** Reports Tab and Shift-Tab, from HardwareKeys.m on iOS and from MainActivity on Android. */
export const hardwareKeys = {
  subscribe(onKey) {
    const emitter = new NativeEventEmitter(NativeModules.HardwareKeys);
    const subscription = emitter.addListener('hardwareKey', onKey);
    return () => subscription.remove();
  },
};
