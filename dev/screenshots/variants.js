/** `insets` are the heights of the status bar and the home bar. */
const SIZES = [
  {name: 'phone', width: 390, height: 844, insets: {top: 47, bottom: 34}, fontScale: 1},
  {name: 'small', width: 320, height: 568, insets: {top: 20, bottom: 0}, fontScale: 1},
  {name: 'tablet', width: 820, height: 1180, insets: {top: 24, bottom: 20}, fontScale: 1},
  {name: 'large-text', width: 390, height: 844, insets: {top: 47, bottom: 34}, fontScale: 2},
];

const THEMES = [{name: 'light'}, {name: 'dark'}];

/** Returns the `variants` that the comma-separated environment variable names, or all of them. */
function selectVariants(variants, variableName) {
  const names = process.env[variableName]?.split(',') ?? variants.map(({name}) => name);
  return names.map(name => {
    const variant = variants.find(candidate => candidate.name === name);
    if (!variant) {
      const validNames = variants.map(candidate => candidate.name).join(', ');
      throw new Error(`${variableName} contains "${name}"; expected any of ${validNames}`);
    }
    return variant;
  });
}

export const SELECTED_SIZES = selectVariants(SIZES, 'SIZES');
export const SELECTED_THEMES = selectVariants(THEMES, 'THEMES');
