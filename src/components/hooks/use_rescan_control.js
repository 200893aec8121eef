import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useTheme} from '../../theme/theme';
import {useGraph} from '../app_context';

/** Returns the `refreshControl` element of a list whose pull gesture rescans the graph. */
export function useRescanControl() {
  const graph = useGraph();
  const {colors} = useTheme();
  const [isRescanning, setIsRescanning] = useState(false);

  async function rescanGraph() {
    setIsRescanning(true);
    try {
      await graph.rescan();
    } finally {
      setIsRescanning(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRescanning}
      onRefresh={rescanGraph}
      tintColor={colors.secondaryText}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
