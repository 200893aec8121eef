import {useWindowDimensions, View} from 'react-native';
import ActionSheet, {ScrollView} from 'react-native-actions-sheet';
import {useReducedMotion} from 'react-native-reanimated';
import {createThemedStyles} from '../../theme/theme';
import {CONTENT_COLUMN, MARGIN} from '../../theme/tokens';
import {Text} from '../common/text';
import {usePresentation} from '../hooks/use_presentation';

const MAX_HEIGHT_RATIO = 0.85;

/**
 * The frame of every bottom sheet: a handle, an optional `title` and `message`, and a body that
 * scrolls. Close it with `useSheetRef().current.hide(result)`.
 */
export function Sheet({title, message, children, ...sheetProps}) {
  const styles = useStyles();
  const {height} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  usePresentation();
  return (
    <ActionSheet
      gestureEnabled
      animated={!isMotionReduced}
      defaultOverlayOpacity={0.45}
      containerStyle={styles.container}
      indicatorStyle={styles.handle}
      {...sheetProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{maxHeight: height * MAX_HEIGHT_RATIO}}
        contentContainerStyle={styles.content}>
        {Boolean(title) && (
          <View style={styles.heading}>
            <Text variant="sheetTitle" role="heading">
              {title}
            </Text>
            {Boolean(message) && (
              <Text variant="metadata" color="secondaryText">
                {message}
              </Text>
            )}
          </View>
        )}
        {children}
      </ScrollView>
    </ActionSheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    ...CONTENT_COLUMN,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.surface,
  },
  handle: {width: 36, height: 5, marginTop: 8, backgroundColor: colors.border},
  content: {padding: MARGIN, paddingTop: 10},
  heading: {gap: 4, marginBottom: 14},
}));
