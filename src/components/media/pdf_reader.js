import {useState} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../theme/theme';
import {useServices} from '../app_context';
import {Text} from '../common/text';

/** A PDF that fills its parent, with the current page and the page count above it. */
export function PdfReader({uri, onLoad, onError}) {
  const {Pdf} = useServices().components;
  const styles = useStyles();
  const [pageCount, setPageCount] = useState(null);
  const [pageNumber, setPageNumber] = useState(1);

  const handleLoad = loadedPageCount => {
    setPageCount(loadedPageCount);
    onLoad();
  };

  return (
    <View style={styles.container}>
      <Pdf
        uri={uri}
        style={styles.container}
        onLoad={handleLoad}
        onPageChange={setPageNumber}
        onError={onError}
      />
      {pageCount !== null && (
        <View style={styles.counter}>
          <Text variant="sectionLabel">{`Page ${pageNumber} of ${pageCount}`}</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {flex: 1, backgroundColor: colors.card},
  counter: {
    position: 'absolute',
    bottom: 16,
    alignSelf: 'center',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 999,
    backgroundColor: colors.surface,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.25)',
  },
}));
