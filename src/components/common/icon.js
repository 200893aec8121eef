import {useTheme} from '../../theme/theme';
import {useServices} from '../app_context';
import {ICONS} from './icon_table';

/** Draws the icon `name` of the icon table. `color` is the name of a theme colour. */
export function Icon({name, size = 22, color = 'text'}) {
  const {SfSymbol} = useServices().components;
  const tint = useTheme().colors[color];
  const {symbol, Drawing, isFilled} = ICONS[name];
  if (SfSymbol) {
    return <SfSymbol name={symbol} size={size} color={tint} />;
  }
  return <Drawing size={size} color={tint} fill={isFilled ? tint : 'none'} strokeWidth={1.8} />;
}
