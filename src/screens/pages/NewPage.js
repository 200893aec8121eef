import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useGraph} from '../../components/app_context';
import {Button} from '../../components/common/button';
import {ScrollScreen} from '../../components/common/scroll_screen';
import {TextField} from '../../components/common/text_field';
import {useDiscardConfirmation} from '../../components/hooks/use_discard_confirmation';
import {IndexingNotice} from '../../components/index_status/indexing_notice';

const FAILURE_MESSAGE = 'The page could not be created. Check that the device has free space.';

/** Creates a page and opens it. `route.params.title` is an optional initial name. */
export function NewPageScreen({navigation, route}) {
  const {pages} = useGraph();
  const initialTitle = route.params?.title ?? '';
  const [text, setText] = useState(initialTitle);
  const [error, setError] = useState(null);
  const [isCreating, setIsCreating] = useState(false);
  const [createdPath, setCreatedPath] = useState(null);
  const title = text.trim();
  const discardDialog = useDiscardConfirmation(
    createdPath === null && title !== '' && title !== initialTitle,
    {title: 'Discard this page?', message: 'The page has not been created yet.'},
  );

  // Leaving in an effect lets the discard confirmation switch off first.
  useEffect(() => {
    if (createdPath !== null) {
      navigation.replace('Page', {path: createdPath});
    }
  }, [createdPath, navigation]);

  function changeText(nextText) {
    setText(nextText);
    setError(null);
  }

  async function createPage() {
    setIsCreating(true);
    try {
      const titleError = await pages.findNewTitleError(title);
      setError(titleError);
      // The user can close the form while it waits for the index.
      if (titleError === null && navigation.isFocused()) {
        setCreatedPath((await pages.createPage(title)).path);
      }
    } catch {
      setError(FAILURE_MESSAGE);
    }
    setIsCreating(false);
  }

  return (
    <ScrollScreen>
      <TextField
        label="Name"
        hint="Use “/” to group pages, as in Travel/Lisbon."
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={createPage}
      />
      <Button label="Create" isBusy={isCreating} onPress={createPage} style={styles.button} />
      {isCreating && <IndexingNotice label="Checking the graph for this name" />}
      {discardDialog}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  button: {marginTop: 24},
});
