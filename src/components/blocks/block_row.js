import {useCallback, useMemo} from 'react';
import {Pressable, useWindowDimensions, View} from 'react-native';
import {computed} from 'mobx';
import {observer} from 'mobx-react-lite';
import {createLocator} from '../../outline/locator';
import {createThemedStyles} from '../../theme/theme';
import {CARD_RADIUS} from '../../theme/tokens';
import {useGraph} from '../app_context';
import {Touchable} from '../common/touchable';
import {BlockContent} from '../content/block_content';
import {BlockErrorBoundary} from '../errors/block_error_boundary';
import {ACCESSIBILITY_ACTIONS, performRowAction} from './accessibility_actions';
import {Bullet} from './bullet';
import {CollapseButton} from './collapse_button';
import {GuideLines} from './guide_lines';
import {InputSpacer} from './input/input_spacer';
import {useBlockTextStyle} from './input/use_block_text_style';
import {useOutline} from './outline_context';
import {RevealHighlight} from './reveal_highlight';
import {
  BULLET_CENTER,
  getIndentOffset,
  getTextInsets,
  MIN_ROW_HEIGHT,
  ROW_PADDING,
  TEXT_INSET,
  useOutlineWidth,
} from './row_geometry';

const BULLET_HIT_SLOP = {top: 4, bottom: 4, left: 6};

/** Observes one block's state, so that a change of block renders only the two rows involved. */
function useBlockState(blockKey) {
  const {editor} = useGraph();
  const {reveal, drag} = useOutline();
  return useMemo(
    () =>
      computed(() => {
        if (drag.blockKeys.has(blockKey)) {
          return 'dragged';
        }
        if (editor.mode === 'blocks') {
          return editor.selectedSubtreeKeys.has(blockKey) ? 'selected' : 'selectable';
        }
        if (editor.blockKey === blockKey) {
          return 'edited';
        }
        return reveal.highlightedKey === blockKey ? 'highlighted' : 'idle';
      }),
    [editor, reveal, drag, blockKey],
  ).get();
}

/** One block of an outline. `isLifted` is true while the row follows a drag. */
export const BlockRow = observer(function BlockRow({row, isLifted}) {
  const {openDocument, block, depth} = row;
  const styles = useStyles();
  const {reveal, actionContext} = useOutline();
  const {editor, zoomToBlock} = actionContext;
  const state = useBlockState(block.key);
  const outlineWidth = useOutlineWidth();
  const {fontScale} = useWindowDimensions();
  const firstLineHeight = useBlockTextStyle(block).lineHeight * fontScale + 2 * ROW_PADDING;
  const textInsets = getTextInsets(row, outlineWidth);
  const isSelecting = state === 'selected' || state === 'selectable';

  const getLocator = useCallback(
    () => createLocator(openDocument.path, openDocument.document, block.key),
    [openDocument, block.key],
  );

  function handlePress() {
    performRowAction(actionContext, row, isSelecting ? 'select' : 'edit');
  }

  function handleBulletPress() {
    if (isSelecting) {
      handlePress();
      return;
    }
    // The locator must describe the block with its draft applied.
    editor.stopEditing();
    const locator = getLocator();
    if (locator && block.key !== row.zoomBlockKey) {
      zoomToBlock(locator);
    }
  }

  function handleCollapsePress() {
    // A block that was opened only to reveal a descendant is still collapsed in the file.
    if (!reveal.collapseBlock(block)) {
      editor.toggleCollapse(openDocument, block.key);
    }
  }

  return (
    <View style={isLifted ? styles.lifted : styles[state]}>
      {state === 'highlighted' && <RevealHighlight />}
      {!isLifted && <GuideLines depth={depth} outlineWidth={outlineWidth} />}
      <Pressable
        testID="block"
        accessible={false}
        tabIndex={-1}
        onPress={handlePress}
        style={[styles.body, {paddingLeft: textInsets.left, paddingRight: textInsets.right}]}>
        {state === 'edited' ? (
          <InputSpacer block={block} />
        ) : (
          <View style={isSelecting && styles.inert}>
            <BlockErrorBoundary block={block}>
              <BlockContent
                block={block}
                path={openDocument.path}
                getLocator={getLocator}
                listLabel={row.listLabel}
                hidesProperties={row.hidesProperties}
                onPress={handlePress}
              />
            </BlockErrorBoundary>
          </View>
        )}
      </Pressable>
      {!block.isPreamble && (
        <Touchable
          aria-label={isSelecting ? 'Select block' : 'Zoom into block'}
          aria-selected={state === 'selected'}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({nativeEvent}) =>
            performRowAction(actionContext, row, nativeEvent.actionName)
          }
          hitSlop={BULLET_HIT_SLOP}
          onPress={handleBulletPress}
          style={[
            styles.bullet,
            {left: getIndentOffset(depth, outlineWidth), height: firstLineHeight},
          ]}>
          <Bullet isCollapsed={row.isCollapsed || (isLifted && row.hasChildren)} />
        </Touchable>
      )}
      {row.hasChildren && !isLifted && block.key !== row.zoomBlockKey && (
        <CollapseButton
          isCollapsed={row.isCollapsed}
          height={firstLineHeight}
          onPress={handleCollapsePress}
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  body: {minHeight: MIN_ROW_HEIGHT, paddingVertical: ROW_PADDING},
  bullet: {
    position: 'absolute',
    top: 0,
    width: TEXT_INSET,
    paddingLeft: 2 * BULLET_CENTER - TEXT_INSET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inert: {pointerEvents: 'none'},
  selected: {backgroundColor: colors.accentTint},
  dragged: {opacity: 0.35},
  // The lifted row stays clear of the bullets, where the drop line shows its depth.
  lifted: {
    transformOrigin: 'right',
    transform: [{translateX: -8}, {scale: 0.8}],
    opacity: 0.94,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.card,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)',
  },
}));
