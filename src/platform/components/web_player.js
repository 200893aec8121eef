import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import {APPLICATION_ID} from '../application';

// YouTube refuses to play an embed whose request does not identify the app.
const HEADERS = {Referer: `https://${APPLICATION_ID}`};

// The library opens a URL outside this list in the browser, so the filter below must see them all.
const ALL_ORIGINS = ['*'];

function removeQuery(url) {
  return url.split(/[?#]/)[0];
}

/** Plays the embed at `uri`. The player can load its own frames but cannot leave its page. */
export function WebPlayer({uri, style, onLoad, onError}) {
  function isAllowedRequest(request) {
    return request.isTopFrame === false || removeQuery(request.url) === removeQuery(uri);
  }

  return (
    <WebView
      source={{uri, headers: HEADERS}}
      containerStyle={style}
      style={styles.webView}
      incognito
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isAllowedRequest}
      // Without a handler, a new window opens in the browser or replaces the player.
      onOpenWindow={() => {}}
      onLoad={() => onLoad?.()}
      onError={() => onError?.()}
      onHttpError={() => onError?.()}
    />
  );
}

const styles = StyleSheet.create({
  // The default is white, which flashes in the dark theme until the player has drawn.
  webView: {backgroundColor: 'transparent'},
});
