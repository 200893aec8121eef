import {Linking} from 'react-native';

export const links = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(onUrl) {
    const subscription = Linking.addEventListener('url', event => onUrl(event.url));
    return () => subscription.remove();
  },
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
