import {useEffect, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {observer} from 'mobx-react-lite';
import {useSheetPayload, useSheetRef} from 'react-native-actions-sheet';
import {getPageIdentity} from '../../format/page_identity';
import {compareTexts} from '../../outline/merge/compare_texts';
import {useApp, useGraph} from '../app_context';
import {Button} from '../common/button';
import {Text} from '../common/text';
import {DifferenceCard} from '../documents/difference_card';
import {describeFileError} from '../documents/file_messages';
import {formatMoment} from '../documents/page_labels';
import {Sheet} from './sheet';

const MAX_BLOCK_COUNT = 3;

function Differences({openDocument, conflict}) {
  const {clock} = useApp();
  const {config} = useGraph();
  const {title, first, second} = useMemo(() => {
    const {path, document} = openDocument;
    return {
      title: getPageIdentity(path, document, config).title,
      ...compareTexts(openDocument.getPendingText(), conflict.text, document.format),
    };
  }, [openDocument, conflict, config]);
  const hasFile = conflict.text !== null;
  return (
    <>
      <DifferenceCard
        isTinted
        title={`Yours · ${title}`}
        blocks={first}
        maxBlockCount={MAX_BLOCK_COUNT}
        emptyMessage="Nothing that the file lacks"
      />
      <DifferenceCard
        title={
          hasFile ? `In the file · ${formatMoment(conflict.mtime, clock.today)}` : 'In the file'
        }
        blocks={second}
        maxBlockCount={MAX_BLOCK_COUNT}
        emptyMessage={hasFile ? 'Nothing that yours lacks' : 'The file was deleted or renamed'}
      />
    </>
  );
}

/** Asks which version of a conflicted page to keep. The payload is `{openDocument}`. */
export const ConflictSheet = observer(function ConflictSheet() {
  const {openDocument} = useSheetPayload();
  const sheetRef = useSheetRef();
  const [error, setError] = useState(null);
  const [isBusy, setBusy] = useState(false);
  // The sheet keeps showing the last conflict while it closes.
  const [shownConflict, setShownConflict] = useState(openDocument.conflict);
  const {conflict} = openDocument;

  useEffect(() => {
    if (conflict) {
      setShownConflict(conflict);
    } else {
      sheetRef.current?.hide();
    }
  }, [conflict, sheetRef]);

  async function applyChoice(resolveConflict) {
    setBusy(true);
    await resolveConflict().catch(setError);
    setBusy(false);
  }

  const renderChoice = (label, resolveConflict, buttonProps) => (
    <Button label={label} onPress={() => isBusy || applyChoice(resolveConflict)} {...buttonProps} />
  );
  const secondaryProps = {variant: 'secondary', style: styles.secondaryButton};
  const hasFile = shownConflict?.text !== null;

  return (
    <Sheet
      title="This page changed outside the app"
      message="Whichever you choose, both versions stay in this page’s history.">
      {shownConflict && <Differences openDocument={openDocument} conflict={shownConflict} />}
      <View style={styles.choices}>
        {error && (
          <Text role="alert" variant="metadata" color="danger">
            The versions could not be stored, so nothing was changed. {describeFileError(error)}
          </Text>
        )}
        {hasFile && renderChoice('Keep both', openDocument.keepBoth)}
        <View style={styles.row}>
          {renderChoice('Keep mine', openDocument.keepMine, secondaryProps)}
          {renderChoice('Reload', openDocument.keepTheirs, secondaryProps)}
        </View>
      </View>
    </Sheet>
  );
});

const styles = StyleSheet.create({
  choices: {gap: 10, marginTop: 6},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  secondaryButton: {flexGrow: 1, minWidth: '48%'},
});
