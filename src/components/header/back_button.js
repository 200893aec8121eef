import {useNavigation} from '@react-navigation/native';
import {IconButton} from '../common/icon_button';

/** Leaves the current screen: an arrow on a pushed screen, a cross when `isModal`. */
export function BackButton({isModal = false}) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={isModal ? 'close' : 'back'}
      label={isModal ? 'Close' : 'Back'}
      size={24}
      onPress={() => navigation.goBack()}
    />
  );
}
