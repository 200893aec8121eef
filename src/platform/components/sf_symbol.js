import {SFSymbol} from 'react-native-sfsymbols';

// A symbol's point size is a font size, and it is drawn about a fifth larger than that.
const POINT_SIZE_RATIO = 0.82;

export function SfSymbol({name, size, color}) {
  return (
    <SFSymbol
      name={name}
      color={color}
      size={Math.round(size * POINT_SIZE_RATIO)}
      style={{width: size, height: size}}
    />
  );
}
