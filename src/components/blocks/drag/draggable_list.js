import {useCallback, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';

const LONG_PRESS_DURATION_MS = 350;
const SWIPE_DISTANCE = 32;
const SWIPE_VERTICAL_TOLERANCE = 12;
const EDGE_SCROLL_DISTANCE = 72;
const EDGE_SCROLL_STEP = 200;
const UNREACHABLE_DISTANCE = 1e6;

// In screens. The lifted row disappears when its cell leaves the rendered window, so the window
// widens once a drag has scrolled the list by FAR_DRAG_DISTANCE points.
const FAR_DRAG_WINDOW_SIZE = 31;
const FAR_DRAG_DISTANCE = 300;

const getCellKey = ({key, liftCount}) => (liftCount ? `${key}:${liftCount}` : key);

/**
 * The only user of react-native-draggable-flatlist, which lifts the row, moves it and scrolls at
 * the edges. Its own pan gesture reports one axis and cancels every gesture beside it, so it is
 * kept from activating, and a pan that reports both axes drives the list's animated values.
 *
 * `drag` is a BlockDrag. No gesture starts within `inputRange`, the shared `{top, bottom}` of the
 * text input, where a long press selects text. Other props go to the FlatList.
 */
export function DraggableList({
  ref,
  rows,
  drag,
  inputRange,
  renderRow,
  windowSize,
  onScrollOffsetChange,
  ...listProps
}) {
  const [listValues, setListValues] = useState({});
  const [isDraggingFar, setIsDraggingFar] = useState(false);
  const [liftCounts, setLiftCounts] = useState({});
  const liftFunctions = useRef(new Map());
  const pointer = useRef(null);
  const liftScrollOffset = useRef(0);
  const swipeRef = useRef();

  const reportPointer = useCallback(
    scrollOffset => {
      if (pointer.current) {
        drag.move(pointer.current.translationX, pointer.current.y + scrollOffset);
        if (Math.abs(scrollOffset - liftScrollOffset.current) > FAR_DRAG_DISTANCE) {
          setIsDraggingFar(true);
        }
      }
    },
    [drag],
  );

  const gesture = useMemo(() => {
    const {scrollOffset, touchTranslate, activeCellOffset, activeCellSize, isTouchActiveNative} =
      listValues;
    const isListReady = scrollOffset !== undefined;

    function beginDrag({y}) {
      const offsetY = y + scrollOffset.get();
      const row = drag.begin(offsetY);
      if (row) {
        pointer.current = {translationX: 0, y};
        touchTranslate.set(0);
        isTouchActiveNative.set(true);
        liftFunctions.current.get(row.key)?.();
        // With no size, the cell pushes no row aside, and the pointer alone decides edge scrolling.
        activeCellSize.set(0);
        activeCellOffset.set(offsetY);
        liftScrollOffset.current = scrollOffset.get();
      }
    }

    function moveDrag(event) {
      if (pointer.current) {
        pointer.current = event;
        reportPointer(scrollOffset.get());
      }
    }

    function endDrag(isDropped) {
      if (pointer.current) {
        const {key} = drag.row;
        pointer.current = null;
        drag.end(isDropped);
        // The list ends its drag when a key changes, and the new cell has no leftover translation.
        setLiftCounts(counts => ({...counts, [key]: (counts[key] ?? 0) + 1}));
        setIsDraggingFar(false);
      }
    }

    function failInsideInput({allTouches}, stateManager) {
      'worklet';
      const offsetY = allTouches[0].y + scrollOffset.get();
      const {top, bottom} = inputRange.get();
      if (offsetY >= top && offsetY < bottom) {
        stateManager.fail();
      }
    }

    const {toggleSelectionAt} = drag;
    const longPressPan = Gesture.Pan()
      .withTestId('block-drag')
      .enabled(isListReady)
      .activateAfterLongPress(LONG_PRESS_DURATION_MS)
      .onTouchesDown(failInsideInput)
      .onStart(({y}) => scheduleOnRN(beginDrag, {y}))
      .onUpdate(({translationX, translationY, y}) => {
        touchTranslate.set(translationY);
        scheduleOnRN(moveDrag, {translationX, y});
      })
      .onEnd((_event, isCompleted) => scheduleOnRN(endDrag, isCompleted));
    const swipe = Gesture.Pan()
      .withTestId('block-swipe')
      .withRef(swipeRef)
      .enabled(isListReady)
      .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
      .failOffsetY([-SWIPE_VERTICAL_TOLERANCE, SWIPE_VERTICAL_TOLERANCE])
      .onTouchesDown(failInsideInput)
      .onStart(({y}) => scheduleOnRN(toggleSelectionAt, y + scrollOffset.get()));
    return Gesture.Race(longPressPan, swipe);
  }, [listValues, drag, inputRange, reportPointer]);

  const items = useMemo(
    () => rows.map(row => (liftCounts[row.key] ? {...row, liftCount: liftCounts[row.key]} : row)),
    [rows, liftCounts],
  );

  const renderItem = useCallback(
    ({item, drag: liftRow, isActive}) => {
      liftFunctions.current.set(item.key, liftRow);
      return renderRow(item, isActive);
    },
    [renderRow],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.fill}>
        <DraggableFlatList
          ref={ref}
          renderItem={renderItem}
          data={items}
          keyExtractor={getCellKey}
          onAnimValInit={setListValues}
          onScrollOffsetChange={scrollOffset => {
            onScrollOffsetChange(scrollOffset);
            reportPointer(scrollOffset);
          }}
          simultaneousHandlers={swipeRef}
          activationDistance={UNREACHABLE_DISTANCE}
          autoscrollThreshold={EDGE_SCROLL_DISTANCE}
          autoscrollSpeed={EDGE_SCROLL_STEP}
          windowSize={isDraggingFar ? FAR_DRAG_WINDOW_SIZE : windowSize}
          containerStyle={styles.fill}
          style={styles.fill}
          {...listProps}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
