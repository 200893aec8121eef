const SLICE_MILLISECONDS = 20;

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
