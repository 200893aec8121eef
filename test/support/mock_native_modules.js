import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native's own TextInput mock lacks this method of the real component.
require('react-native').TextInput.prototype.setSelection = jest.fn();

// jest-expo's ImageLoader mock takes callbacks, but React Native now expects a promise from it.
require('react-native').Image.getSize = (uri, onSuccess) => onSuccess(320, 240);

// draggable-flatlist reads `InteractionManager`, whose deprecation notice no app code can avoid.
jest.mock('react-native/Libraries/Utilities/warnOnce', () => {
  const {default: warnOnce} = jest.requireActual('react-native/Libraries/Utilities/warnOnce');
  return {
    __esModule: true,
    default: (key, message) => key !== 'interaction-manager-deprecated' && warnOnce(key, message),
  };
});
