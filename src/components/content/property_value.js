import {observer} from 'mobx-react-lite';
import {parsePropertyValue} from '../../format/markup/property_values';
import {useGraph} from '../app_context';
import {InlineNodes} from './inline_nodes';

/** Renders a property's value as spans; the caller wraps them in a Text. */
export const PropertyValue = observer(function PropertyValue({property, format}) {
  return <InlineNodes nodes={parsePropertyValue(property, format, useGraph().config)} />;
});
