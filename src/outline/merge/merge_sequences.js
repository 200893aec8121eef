import {diffIndices} from 'node-diff3';

// An item is `{signature, depth, ...}`. Two items are the same when their signatures are equal.

/** Returns the differing ranges of two item lists as `{start, first, second}`; `start` is in `first`. */
export function diffItems(firstItems, secondItems) {
  const getSignatures = items => items.map(item => item.signature);
  const sliceRange = (items, [start, length]) => items.slice(start, start + length);
  return diffIndices(getSignatures(firstItems), getSignatures(secondItems)).map(hunk => ({
    start: hunk.buffer1[0],
    first: sliceRange(firstItems, hunk.buffer1),
    second: sliceRange(secondItems, hunk.buffer2),
  }));
}

/** Returns every item of both lists, with what they share once. */
export function uniteSequences(theirs, mine) {
  if (theirs.length === 0 || mine.length === 0) {
    return theirs.concat(mine);
  }
  const runs = [];
  let index = 0;
  for (const {start, first, second} of diffItems(theirs, mine)) {
    // The deeper run goes first, or the other run would become its parent.
    const orderedRuns = second[0]?.depth > first[0]?.depth ? [second, first] : [first, second];
    runs.push(theirs.slice(index, start), ...orderedRuns);
    index = start + first.length;
  }
  return [...runs, theirs.slice(index)].flat();
}

/**
 * Returns one slot per base item and one for the end: `inserted` precedes the base item, and `item`
 * is the side's version of it, absent when deleted.
 */
function alignWithBase(base, side) {
  const slots = [];
  let sideIndex = 0;
  let inserted = [];

  function addSlot(item, isChanged) {
    slots.push({inserted, item, isChanged});
    inserted = [];
  }

  function addUnchangedSlots(endIndex) {
    while (slots.length < endIndex) {
      addSlot(side[sideIndex], false);
      sideIndex += 1;
    }
  }

  for (const {start, first, second} of diffItems(base, side)) {
    addUnchangedSlots(start);
    first.forEach((_, index) => addSlot(second[index], true));
    inserted = second.slice(first.length);
    sideIndex += second.length;
  }
  addUnchangedSlots(base.length + 1);
  return slots;
}

function mergeSlot(theirs, mine) {
  if (!mine.isChanged || mine.item?.signature === theirs.item?.signature) {
    return [theirs.item];
  }
  return theirs.isChanged ? [mine.item, theirs.item] : [mine.item];
}

/**
 * Merges two descendants of `base` item by item, so edits to adjacent items do not collide. An item
 * changed on both sides appears twice, and a change outranks a deletion.
 */
export function mergeSequences({base, mine, theirs}) {
  const mineSlots = alignWithBase(base, mine);
  return alignWithBase(base, theirs).flatMap((theirSlot, index) => [
    ...uniteSequences(theirSlot.inserted, mineSlots[index].inserted),
    ...mergeSlot(theirSlot, mineSlots[index]).filter(Boolean),
  ]);
}
