import {useEffect} from 'react';
import {observable, runInAction} from 'mobx';

// iOS presents one view controller from a screen at a time, and silently drops a second one.
const presentationCount = observable.box(0);

function addToCount(difference) {
  runInAction(() => presentationCount.set(presentationCount.get() + difference));
}

/**
 * Counts the calling sheet, dialog or modal screen as presented while it is mounted, and for the
 * `dismissalMs` that its native closing animation lasts after that.
 */
export function usePresentation(dismissalMs = 0) {
  useEffect(() => {
    addToCount(1);
    return () => {
      if (dismissalMs > 0) {
        setTimeout(() => addToCount(-1), dismissalMs);
      } else {
        addToCount(-1);
      }
    };
  }, [dismissalMs]);
}

/** Observable. What opens without a tap, such as a conflict prompt, waits until this is false. */
export function hasPresentation() {
  return presentationCount.get() > 0;
}
