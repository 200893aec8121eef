import {useEffect} from 'react';
import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useApp} from '../app_context';

const NAVIGATE_ARGUMENTS_BY_DESTINATION = {
  capture: ['Capture'],
  search: ['Tabs', {screen: 'Search'}, {pop: true}],
  agenda: ['Tabs', {screen: 'Agenda'}, {pop: true}],
};

/** Shows the screen that a link asks for, once a graph is open. Mount it after the navigator. */
export const DeepLinkHandler = observer(function DeepLinkHandler() {
  const {capture, graph, notices} = useApp();
  const navigation = useNavigation();
  const {requestedDestination, hasText} = capture;

  useEffect(() => {
    if (requestedDestination && graph) {
      capture.requestDestination(null);
      navigation.navigate(...NAVIGATE_ARGUMENTS_BY_DESTINATION[requestedDestination]);
    } else if (requestedDestination && hasText) {
      notices.show({message: 'Your note is kept. Create or open a graph to add it.'});
    }
  }, [capture, graph, hasText, navigation, notices, requestedDestination]);

  return null;
});
