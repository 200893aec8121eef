import {useEffect, useRef, useState} from 'react';
import {useGraph, useServices} from '../app_context';

const CONFIRMATION_SIZE = 100 * 1000 * 1000;

/**
 * Drives picking and copying one file. `step.name` is `'choosing'`, `'picking'`, `'denied'`,
 * `'confirming'`, `'copying'` or `'failed'`. `onImported` receives `{path, name}`. A file that is
 * still being picked or confirmed when the caller unmounts is discarded.
 */
export function useMediaImport(onImported) {
  const {pickers} = useServices();
  const {assets} = useGraph();
  const [step, setStep] = useState({name: 'choosing'});
  const isMounted = useRef(true);
  const unconfirmedFile = useRef(null);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      if (unconfirmedFile.current) {
        pickers.discard(unconfirmedFile.current);
      }
    };
  }, [pickers]);

  async function copyFile(file) {
    unconfirmedFile.current = null;
    setStep({name: 'copying', file});
    try {
      onImported({path: await assets.importFile(file), name: file.name});
    } catch {
      setStep({name: 'failed'});
    }
  }

  async function pickWith(pick) {
    // A picker that has closed can still take minutes to download or convert the file.
    setStep({name: 'picking'});
    const {status, file} = await pick().catch(() => ({status: 'failed'}));
    if (status !== 'picked') {
      setStep({name: status === 'canceled' ? 'choosing' : status});
    } else if (!isMounted.current) {
      await pickers.discard(file);
    } else if (file.size > CONFIRMATION_SIZE) {
      unconfirmedFile.current = file;
      setStep({name: 'confirming', file});
    } else {
      await copyFile(file);
    }
  }

  return {
    step,
    pickPhoto: () => pickWith(pickers.pickPhoto),
    pickFile: () => pickWith(pickers.pickFile),
    confirmCopy: () => copyFile(step.file),
  };
}
