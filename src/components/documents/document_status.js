import {observer} from 'mobx-react-lite';
import {useApp, useGraph, useServices} from '../app_context';
import {describeFileError, describeProblem} from './file_messages';
import {LoadingRow} from './loading_row';
import {StatusBanner} from './status_banner';
import {useFileAction} from './use_file_action';
import {useShowConflict} from './use_show_conflict';

function ConflictBanner({openDocument}) {
  const showConflict = useShowConflict();
  return (
    <StatusBanner
      icon="merge"
      title="Two versions of this page"
      message="Your changes are kept, and are saved to the file once you choose a version."
      actions={[{label: 'Review', onPress: () => showConflict(openDocument)}]}
    />
  );
}

function SaveErrorBanner({openDocument, cause}) {
  const {notices} = useApp();
  const {clipboard} = useServices();

  function copyText() {
    clipboard.setString(openDocument.getPendingText() ?? '');
    notices.show({message: 'Page text copied'});
  }

  return (
    <StatusBanner
      isError
      icon="alert"
      title="Could not save this page"
      message={`${cause} Larch keeps your changes and tries again.`}
      actions={[
        {label: 'Try again', onPress: () => openDocument.flush()},
        {label: 'Copy text', onPress: copyText},
      ]}
    />
  );
}

function UnavailableBanner({openDocument, problem}) {
  const {title, advice} = describeProblem({code: problem});
  return (
    <StatusBanner
      isError
      icon="missingFile"
      title="This page is unavailable"
      message={`${title}. ${advice} Larch leaves the file as it is.`}
      actions={[{label: 'Try again', onPress: () => openDocument.checkOutsideChange()}]}
    />
  );
}

function RemovedBanner({openDocument}) {
  const {documents} = useGraph();
  const runFileAction = useFileAction();
  const restorePage = () =>
    runFileAction(() => documents.createFile(openDocument.path, openDocument.removedText), {
      failureMessage: 'Could not restore the page.',
    });
  return (
    <StatusBanner
      icon="missingFile"
      title="This page was deleted or renamed outside the app"
      message="Its last text is kept under Recently deleted in Settings."
      actions={[{label: 'Restore', onPress: restorePage}]}
    />
  );
}

/** Says why a page is not saved or not shown, and offers the remedy. Null when all is well. */
export const DocumentStatus = observer(function DocumentStatus({openDocument}) {
  const {conflict, saveError, problem, removedText, isDestinationBlocked} = openDocument;
  if (openDocument.state === 'loading') {
    return <LoadingRow />;
  }
  if (conflict) {
    return <ConflictBanner openDocument={openDocument} />;
  }
  if (saveError || isDestinationBlocked) {
    const cause = saveError
      ? describeFileError(saveError)
      : 'The page that blocks were moved to has to be saved first.';
    return <SaveErrorBanner openDocument={openDocument} cause={cause} />;
  }
  if (problem) {
    return <UnavailableBanner openDocument={openDocument} problem={problem} />;
  }
  return removedText === null ? null : <RemovedBanner openDocument={openDocument} />;
});
