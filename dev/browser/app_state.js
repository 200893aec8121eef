import {AppState} from 'react-native';

import {subscribeToEvents} from './subscribe_to_events';

const STATE_BY_EVENT_NAME = {blur: 'inactive', focus: 'active', pagehide: 'background'};

/**
 * Treats leaving the browser window as leaving the app, so that edits are saved and a file that
 * was changed in another window is noticed on return.
 */
export function emulatePhoneAppState() {
  const addVisibilityListener = AppState.addEventListener;

  AppState.addEventListener = (type, listener) => {
    const subscription = addVisibilityListener(type, listener);
    const unsubscribe = subscribeToEvents(Object.keys(STATE_BY_EVENT_NAME), event => {
      if (type === 'change' && !(event.target instanceof Element)) {
        listener(STATE_BY_EVENT_NAME[event.type]);
      }
    });
    return {
      remove() {
        subscription?.remove();
        unsubscribe();
      },
    };
  };
}
