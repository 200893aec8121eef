import {View} from 'react-native';
import {ErrorBoundary} from 'react-error-boundary';
import {useApp} from '../app_context';
import {Text} from '../common/text';

const MAX_SOURCE_LENGTH = 2000;

function BlockFallback({block}) {
  return (
    <View>
      {block && (
        <Text variant="code" numberOfLines={6}>
          {block.source.slice(0, MAX_SOURCE_LENGTH).trim()}
        </Text>
      )}
      <Text variant="metadata" color="danger">
        This block could not be displayed. Its text is unchanged.
      </Text>
    </View>
  );
}

/** Confines a rendering error to one block, shows its source instead, and retries when it changes. */
export function BlockErrorBoundary({block, children}) {
  const app = useApp();
  return (
    <ErrorBoundary
      resetKeys={[block]}
      fallback={<BlockFallback block={block} />}
      onError={() => app.graph?.documents.flushAll()}>
      {children}
    </ErrorBoundary>
  );
}
