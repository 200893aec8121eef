import {StyleSheet} from 'react-native';
import {useServices} from '../app_context';

/** A video that fills its parent, with the system's controls. */
export function VideoPlayer({uri, onLoad, onError}) {
  const {Video} = useServices().components;
  return <Video uri={uri} style={styles.video} onLoad={onLoad} onError={onError} />;
}

const styles = StyleSheet.create({
  video: {flex: 1, backgroundColor: '#000000'},
});
