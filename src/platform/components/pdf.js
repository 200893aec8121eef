import {Platform} from 'react-native';
import NativePdf from 'react-native-pdf';

export function Pdf({uri, style, onLoad, onPageChange, onError}) {
  // On iOS the library percent-decodes the path twice: in JavaScript, then in native code.
  const sourceUri = Platform.OS === 'ios' ? uri.replaceAll('%', '%25') : uri;
  return (
    <NativePdf
      source={{uri: sourceUri}}
      style={style}
      trustAllCerts={false}
      onLoadComplete={pageCount => onLoad?.(pageCount)}
      onPageChanged={pageNumber => onPageChange?.(pageNumber)}
      onError={() => onError?.()}
    />
  );
}
