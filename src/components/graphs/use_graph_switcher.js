import {useNavigation} from '@react-navigation/native';
import {useApp} from '../app_context';
import {useShowSheet} from '../hooks/use_show_sheet';

/** Returns a function that shows the graph switcher and acts on the choice once it has closed. */
export function useGraphSwitcher() {
  const app = useApp();
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  return async function showGraphSwitcher() {
    const choice = await showSheet('graphs');
    if (choice?.graphName) {
      await app.openGraph(choice.graphName);
    } else if (choice?.shouldCreate) {
      navigation.navigate('NewGraph');
    }
  };
}
