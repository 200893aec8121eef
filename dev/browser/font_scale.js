import {createContext, useContext} from 'react';
import {Dimensions, StyleSheet, Text, TextInput, useWindowDimensions} from 'react-native';

import {adaptProps} from './adapt_props';

const DEFAULT_ROOT_FONT_SIZE = 16;

const FontScaleContext = createContext(1);

/** Reports the browser's font size setting as `fontScale`, which react-native-web fixes at 1. */
function reportFontScale() {
  const {get} = Dimensions;
  const updateFontScale = () => {
    const rootFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
    get('window').fontScale = rootFontSize / DEFAULT_ROOT_FONT_SIZE;
  };
  updateFontScale();
  Dimensions.addEventListener('change', updateFontScale);
}

/** A phone multiplies `fontSize` and `lineHeight` by `fontScale`, up to `maxFontSizeMultiplier`. */
function useScaledFontProps(props) {
  const fontScale = useContext(FontScaleContext);
  if (fontScale === 1 || props.allowFontScaling === false) {
    return props;
  }
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || fontScale);
  const {fontSize, lineHeight} = StyleSheet.flatten(props.style);
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return {...props, style: [props.style, scaledStyle]};
}

export function FontScaleProvider({children}) {
  const {fontScale} = useWindowDimensions();
  return <FontScaleContext value={fontScale}>{children}</FontScaleContext>;
}

/** Scales the text inside FontScaleProvider as a phone's text size setting does. */
export function emulatePhoneFontScale() {
  reportFontScale();
  adaptProps(Text, useScaledFontProps);
  adaptProps(TextInput, useScaledFontProps);
}
