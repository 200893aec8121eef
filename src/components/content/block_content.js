import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {observer} from 'mobx-react-lite';
import {getBlockFields} from '../../format/block_fields';
import {isClosedState} from '../../format/markers';
import {getMarkupText, parseBlockMarkup} from '../../format/markup/block_markup';
import {listVisibleProperties} from '../../format/markup/property_values';
import {createThemedStyles} from '../../theme/theme';
import {useGraph} from '../app_context';
import {Text} from '../common/text';
import {TextAction} from '../common/text_action';
import {AssetView} from '../media/asset_view';
import {VideoEmbed} from '../media/video_embed';
import {QueryBlock} from '../query/query_block';
import {PriorityBadge} from '../tasks/priority_badge';
import {TaskCheckbox} from '../tasks/task_checkbox';
import {TaskDates} from '../tasks/task_dates';
import {BlockProperties} from './block_properties';
import {getBlockTextStyle, getDirectionStyle} from './block_text_style';
import {ContentContext} from './content_context';
import {Embed} from './embed';
import {FirstLine} from './first_line';
import {FlowNodes} from './flow_nodes';

/** Native text layout is slow for very long text, so a block shows this much more per request. */
const TEXT_CHUNK_LENGTH = 10000;

function Widget({widget, block, path, getLocator}) {
  switch (widget.type) {
    case 'asset':
      return (
        <AssetView
          source={widget.source}
          label={widget.label}
          width={widget.width}
          height={widget.height}
          pagePath={path}
        />
      );
    case 'video':
      return <VideoEmbed macroName={widget.macroName} argument={widget.argument} />;
    case 'query':
      return <QueryBlock queryText={widget.queryText} block={block} getLocator={getLocator} />;
    default:
      return (
        <Embed target={widget.target} hostBlock={block} hostPath={path} Content={BlockContent} />
      );
  }
}

/**
 * Everything to the right of a block's bullet in display mode. Plain text handles no touches, so a
 * tap reaches the enclosing row; `onPress` is that row's handler, for content that scrolls.
 */
export const BlockContent = observer(function BlockContent({
  block,
  path,
  getLocator,
  listLabel,
  hidesProperties = false,
  onPress,
}) {
  const styles = useStyles();
  const {config, tasks} = useGraph();
  const [textLimit, setTextLimit] = useState(TEXT_CHUNK_LENGTH);
  const fields = getBlockFields(block);
  const {headingLevel, taskState, priority} = fields;
  const displayText = getMarkupText(block);
  const nodes = useMemo(
    () =>
      parseBlockMarkup(displayText.slice(0, textLimit), block.format, {
        headingLevel,
        macros: config.macros,
      }),
    [displayText, textLimit, block.format, headingLevel, config.macros],
  );
  const properties = hidesProperties ? [] : listVisibleProperties(block, config);
  const textStyle = getBlockTextStyle(headingLevel);
  const mirroredStyle = getDirectionStyle(displayText) && styles.mirrored;
  const renderWidget = widget => (
    <Widget widget={widget} block={block} path={path} getLocator={getLocator} />
  );

  return (
    <View style={[styles.row, mirroredStyle]}>
      {Boolean(listLabel) && (
        <Text color="secondaryText" style={textStyle}>
          {listLabel}
        </Text>
      )}
      {Boolean(taskState || priority) && (
        <FirstLine lineHeight={textStyle.lineHeight}>
          {Boolean(taskState) && (
            <TaskCheckbox taskState={taskState} onPress={() => tasks.cycleTask(getLocator())} />
          )}
          {Boolean(priority) && <PriorityBadge priority={priority} />}
        </FirstLine>
      )}
      <View style={styles.body}>
        <View style={styles.flow}>
          <ContentContext value={{renderWidget, onPress}}>
            <FlowNodes nodes={nodes} textStyle={isClosedState(taskState) && styles.closed} />
          </ContentContext>
          {displayText.length > textLimit && (
            <TextAction
              label="Show more"
              onPress={() => setTextLimit(textLimit + TEXT_CHUNK_LENGTH)}
            />
          )}
        </View>
        {Boolean(fields.scheduled || fields.deadline) && (
          <TaskDates fields={fields} getLocator={getLocator} style={mirroredStyle} />
        )}
        {properties.length > 0 && <BlockProperties properties={properties} format={block.format} />}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', gap: 8, minHeight: getBlockTextStyle().lineHeight},
  mirrored: {flexDirection: 'row-reverse'},
  body: {flex: 1},
  flow: {gap: 8},
  closed: {color: colors.secondaryText, textDecorationLine: 'line-through'},
}));
