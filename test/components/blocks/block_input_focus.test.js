import {TextInput} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import {pressBlock, renderJournal} from '../../support/render_journal';

test('a tap on another block reopens the keyboard that Back has hidden', async () => {
  await renderJournal('- a\n- b\n');
  pressBlock(0);
  TextInput.prototype.isFocused.mockReturnValueOnce(true);
  pressBlock(1);
  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('current');
});
