import {useGraph} from '../app_context';
import {EmptyState} from '../common/empty_state';

/** Replaces a list whose query failed. `onRetry` runs the query again. */
export function IndexErrorState({title, onRetry}) {
  const {index} = useGraph();
  const rebuildIndex = () => {
    index.rebuild();
    onRetry();
  };
  return (
    <EmptyState
      isError
      icon="warning"
      title={title}
      message="The graph’s index could not be read. Your files are not affected."
      actionLabel="Re-index graph"
      onAction={rebuildIndex}
    />
  );
}
