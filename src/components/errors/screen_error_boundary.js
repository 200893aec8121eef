import {ErrorBoundary} from 'react-error-boundary';
import {useApp} from '../app_context';
import {EmptyState} from '../common/empty_state';
import {ScrollScreen} from '../common/scroll_screen';

function ScreenFallback({resetErrorBoundary}) {
  return (
    <ScrollScreen>
      <EmptyState
        isError
        icon="warning"
        title="This screen could not be displayed"
        message="Your notes and what you typed are kept."
        actionLabel="Try again"
        onAction={resetErrorBoundary}
      />
    </ScrollScreen>
  );
}

/** Confines a rendering error to one screen, and saves pending edits when one occurs. */
export function ScreenErrorBoundary({children}) {
  const app = useApp();
  return (
    <ErrorBoundary
      FallbackComponent={ScreenFallback}
      onError={() => app.graph?.documents.flushAll()}>
      {children}
    </ErrorBoundary>
  );
}
