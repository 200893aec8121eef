import {useLayoutEffect} from 'react';
import {useNavigation} from '@react-navigation/native';
import {HeaderButtons} from '../header/header_buttons';

/** Shows the element `buttons` at the right of the current screen's header. */
export function useHeaderRight(buttons) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({headerRight: () => <HeaderButtons>{buttons}</HeaderButtons>});
  }, [navigation, buttons]);
}
