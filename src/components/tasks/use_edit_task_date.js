import isEqual from 'lodash/isEqual';
import {useGraph} from '../app_context';
import {useShowSheet} from '../hooks/use_show_sheet';

/** Returns `editDate({kind, timestamp, getLocator})`, which shows the date sheet and saves its result. */
export function useEditTaskDate() {
  const {tasks} = useGraph();
  const showSheet = useShowSheet();
  return async ({kind, timestamp, getLocator}) => {
    const result = await showSheet('date', {kind, timestamp});
    if (result && !isEqual(result.timestamp, timestamp)) {
      await tasks.setDate(getLocator(), {kind, timestamp: result.timestamp});
    }
  };
}
