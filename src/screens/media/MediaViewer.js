import {useLayoutEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {EmptyState} from '../../components/common/empty_state';
import {LoadingState} from '../../components/common/loading_state';
import {AudioPlayer} from '../../components/media/audio_player';
import {PdfReader} from '../../components/media/pdf_reader';
import {VideoPlayer} from '../../components/media/video_player';
import {ZoomableImage} from '../../components/media/zoomable_image';

const VIEWER_BY_KIND = {
  image: ZoomableImage,
  video: VideoPlayer,
  audio: AudioPlayer,
  pdf: PdfReader,
};

/** Shows `route.params.asset`, as `findAsset` describes it, under `route.params.title`. */
export function MediaViewerScreen({navigation, route}) {
  const {asset, title} = route.params;
  const [state, setState] = useState('loading');
  const Viewer = VIEWER_BY_KIND[asset.kind];

  useLayoutEffect(() => {
    navigation.setOptions({title});
  }, [navigation, title]);

  if (!Viewer) {
    return (
      <EmptyState
        icon="file"
        title="No preview for this file"
        message={`Open it from your file manager. It is in the graph’s folder at ${asset.path}.`}
      />
    );
  }
  if (state === 'failed') {
    return (
      <EmptyState
        isError
        icon="missingFile"
        title="This file could not be opened"
        message="It may be damaged, still syncing, or in a format that this device cannot show."
        actionLabel="Try again"
        onAction={() => setState('loading')}
      />
    );
  }
  return (
    <SafeAreaView edges={['bottom']} style={styles.screen}>
      <Viewer
        uri={asset.uri}
        label={title}
        onLoad={() => setState('ready')}
        onError={() => setState('failed')}
      />
      {state === 'loading' && (
        <View style={styles.loading}>
          <LoadingState />
        </View>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  loading: {position: 'absolute', inset: 0, justifyContent: 'center', pointerEvents: 'none'},
});
