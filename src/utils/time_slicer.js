const SLICE_MILLISECONDS = 20;
const ITEMS_PER_STEP = 200;

/**
 * Returns `yieldIfDue()`, for long work to await between steps. It resumes in a later task once the
 * work has held the JavaScript thread for one slice, so that input and rendering can run.
 */
export function createTimeSlicer() {
  let sliceStartTime = Date.now();
  return async function yieldIfDue() {
    if (Date.now() - sliceStartTime >= SLICE_MILLISECONDS) {
      await new Promise(resolve => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
  };
}

/** Calls the quick function `visit(item, index)` for each of `items`, in time slices. */
export async function forEachInSlices(items, visit, yieldIfDue = createTimeSlicer()) {
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    items.slice(start, start + ITEMS_PER_STEP).forEach((item, index) => visit(item, start + index));
    await yieldIfDue();
  }
}
