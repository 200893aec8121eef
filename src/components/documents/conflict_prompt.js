import {useEffect, useState} from 'react';
import {observer} from 'mobx-react-lite';
import {useGraph} from '../app_context';
import {hasPresentation} from '../hooks/use_presentation';
import {useShowConflict} from './use_show_conflict';

/** Presents each new conflict once, one at a time. A dismissed one stays on its page as a banner. */
export const ConflictPrompt = observer(function ConflictPrompt() {
  const {documents} = useGraph();
  const showConflict = useShowConflict();
  const [promptedConflicts] = useState(() => new WeakSet());
  const [isPrompting, setPrompting] = useState(false);
  const mustWait = isPrompting || hasPresentation();
  const openDocument = documents.conflictedDocuments.find(
    ({conflict}) => !promptedConflicts.has(conflict),
  );

  useEffect(() => {
    if (!openDocument?.conflict || mustWait) {
      return;
    }
    promptedConflicts.add(openDocument.conflict);
    setPrompting(true);
    showConflict(openDocument).then(() => setPrompting(false));
  }, [openDocument, mustWait, promptedConflicts, showConflict]);

  return null;
});
