import {useState} from 'react';
import {useGraph} from '../app_context';

/**
 * Returns `value`, except shortly after a tap on a task, when it returns the value from before the
 * tap, so that no row moves under the pointer. Call it from an observer.
 */
export function useHeldValue(value) {
  const {isHoldingRows} = useGraph().tasks;
  const [heldValue, setHeldValue] = useState(value);
  if (heldValue !== value && !(isHoldingRows && heldValue)) {
    setHeldValue(value);
    return value;
  }
  return heldValue;
}
