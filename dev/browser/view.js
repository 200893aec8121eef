import {Text, View} from 'react-native';

import {adaptProps} from './adapt_props';

const SIDES = ['top', 'right', 'bottom', 'left'];
const ACCESSIBILITY_STATES = ['busy', 'checked', 'disabled', 'expanded', 'selected'];

/** react-native-web reads only the `aria-*` forms of these accessibility props. */
function convertAccessibility(props) {
  const {accessibilityState, accessibilityValue, accessibilityElementsHidden} = props;
  if (!accessibilityState && !accessibilityValue && !accessibilityElementsHidden) {
    return props;
  }
  const ariaEntries = [
    ...ACCESSIBILITY_STATES.map(state => [`aria-${state}`, accessibilityState?.[state]]),
    ...Object.entries(accessibilityValue ?? {}).map(([key, value]) => [`aria-value${key}`, value]),
    ['aria-hidden', accessibilityElementsHidden],
  ];
  return {...props, ...Object.fromEntries(ariaEntries.filter(([, value]) => value !== undefined))};
}

/** Sets the attribute and variable from which preview.css draws the enlarged touch target. */
function convertHitSlop(props) {
  const {hitSlop} = props;
  if (!hitSlop) {
    return props;
  }
  const distances = SIDES.map(side => (typeof hitSlop === 'number' ? hitSlop : hitSlop[side]));
  const inset = distances.map(distance => `${-(distance ?? 0)}px`).join(' ');
  return {
    ...props,
    dataSet: {...props.dataSet, hitSlop: true},
    style: [props.style, {'--hit-slop-inset': inset}],
  };
}

export function emulatePhoneViews() {
  adaptProps(View, props => convertHitSlop(convertAccessibility(props)));
  adaptProps(Text, convertAccessibility);
}
