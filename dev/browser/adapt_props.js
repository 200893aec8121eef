/** Passes the props of every instance of a react-native-web `Component` through `convertProps`. */
export function adaptProps(Component, convertProps) {
  const {render} = Component;
  Component.render = (props, ref) => render(convertProps(props), ref);
}
