// Closes the gaps between react-native-web and a phone, so that src/ needs no browser code.
import {Appearance, BackHandler} from 'react-native';

import {emulatePhoneAppState} from './app_state';
import {emulatePhoneFontScale} from './font_scale';
import {scrollRowsWithWheel} from './horizontal_scroll';
import {cancelClickAfterDrag} from './tap';
import {emulatePhoneTextInput} from './text_input';
import {emulatePhoneViews} from './view';

// What react-native-web and libraries say about code that is correct on a phone.
const BROWSER_ONLY_WARNINGS = [
  'Animated: `useNativeDriver` is not supported',
  'props.pointerEvents is deprecated',
  '"shadow*" style props are deprecated',
];

function hideBrowserOnlyWarnings() {
  const {warn} = console;
  console.warn = (...args) => {
    if (!BROWSER_ONLY_WARNINGS.some(warning => String(args[0]).startsWith(warning))) {
      warn(...args);
    }
  };
}

/** `Dimensions` reads the visual viewport, but in a wide window the screen is only the body. */
function reportBodyAsWindow() {
  Object.defineProperties(window.visualViewport, {
    width: {get: () => document.body.clientWidth},
    height: {get: () => document.body.clientHeight},
    scale: {value: 1},
  });
}

hideBrowserOnlyWarnings();
reportBodyAsWindow();
emulatePhoneAppState();
emulatePhoneFontScale();
emulatePhoneTextInput();
emulatePhoneViews();
cancelClickAfterDrag();
scrollRowsWithWheel();

// A browser has no hardware back button.
BackHandler.addEventListener = () => ({remove() {}});

Appearance.setColorScheme = scheme => {
  document.documentElement.style.colorScheme = scheme === 'unspecified' ? '' : scheme;
};
