import {useState} from 'react';
import {useGraph, useServices} from '../app_context';

const CONFIRMATION_SIZE = 100 * 1000 * 1000;

/**
 * Drives picking and copying one file. `step.name` is `'choosing'`, `'denied'`, `'confirming'`,
 * `'copying'` or `'failed'`. `onImported` receives `{path, name}`.
 */
export function useMediaImport(onImported) {
  const {pickers} = useServices();
  const {assets} = useGraph();
  const [step, setStep] = useState({name: 'choosing'});

  async function copyFile(file) {
    setStep({name: 'copying', file});
    try {
      onImported({path: await assets.importFile(file), name: file.name});
    } catch {
      setStep({name: 'failed'});
    }
  }

  async function pickWith(pick) {
    const {status, file} = await pick().catch(() => ({status: 'failed'}));
    if (status === 'denied' || status === 'failed') {
      setStep({name: status});
    } else if (status === 'picked' && file.size > CONFIRMATION_SIZE) {
      setStep({name: 'confirming', file});
    } else if (status === 'picked') {
      await copyFile(file);
    }
  }

  return {
    step,
    pickPhoto: () => pickWith(pickers.pickPhoto),
    pickFile: () => pickWith(pickers.pickFile),
    confirmCopy: () => copyFile(step.file),
    /** Releases the picker's copy of a file that was never confirmed. */
    abandon: () => step.name === 'confirming' && pickers.discard(step.file),
  };
}
