import {useLayoutEffect, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {observable, runInAction} from 'mobx';
import {Observer} from 'mobx-react-lite';
import {HeaderButtons} from '../header/header_buttons';

/** Shows the element `buttons` at the right of the current screen's header. */
export function useHeaderRight(buttons) {
  const navigation = useNavigation();
  // `setOptions` renders the whole navigator, so later buttons reach the header through this box.
  const [buttonsBox] = useState(() => observable.box(buttons, {deep: false}));

  useLayoutEffect(() => {
    runInAction(() => buttonsBox.set(buttons));
  }, [buttonsBox, buttons]);

  useLayoutEffect(() => {
    const renderButtons = () => <HeaderButtons>{buttonsBox.get()}</HeaderButtons>;
    navigation.setOptions({headerRight: () => <Observer>{renderButtons}</Observer>});
  }, [navigation, buttonsBox]);
}
