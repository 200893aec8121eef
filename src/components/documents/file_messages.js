import {MAX_NESTING_LEVELS, MAX_PAGE_BYTES} from '../../storage/page_reader';

const MAX_PAGE_MEGABYTES = MAX_PAGE_BYTES / 1024 / 1024;

const PROBLEMS = {
  invalidEncoding: {
    title: 'Not UTF-8 text',
    advice: 'Save the file as UTF-8 in a text editor.',
  },
  unreadable: {
    title: 'Could not be read',
    advice: 'Check that the file opens in your file manager.',
  },
  notDownloaded: {
    title: 'Not downloaded from iCloud',
    advice: 'Download the file in the Files app.',
  },
  tooLarge: {
    title: `Larger than ${MAX_PAGE_MEGABYTES} MB`,
    advice: 'Split it into smaller pages.',
  },
  tooDeep: {
    title: `Nested deeper than ${MAX_NESTING_LEVELS} levels`,
    advice: 'Outdent its deepest blocks.',
  },
  unreadableConfig: {
    title: 'Settings could not be read',
    advice: 'Larch uses its defaults until you correct the file in a text editor.',
  },
};

const ERROR_MESSAGES = {
  noSpace: 'The device is out of storage. Free some space.',
  permissionDenied: 'Larch is not allowed to write to the file. Check its permissions.',
  graphNotFound: 'The graph folder was moved, renamed or deleted. Put it back.',
  unsavedEdits: 'The page has changes that are not saved yet. Open it to see why.',
  changedOutside: 'The file has changed in the meantime.',
  alreadyExists: 'Another file has the same name.',
};

/** Returns `{title, advice}` for the user, for a problem `{code, otherPath?}` of a file. */
export function describeProblem({code, otherPath}) {
  if (code === 'duplicateTitle') {
    return {
      title: 'Same title as another page',
      advice: `Larch shows ${otherPath} instead. Rename or retitle one of the two files.`,
    };
  }
  return PROBLEMS[code] ?? PROBLEMS.unreadable;
}

/** Returns the cause of a failed write and what to do about it, for the user. */
export function describeFileError({code}) {
  if (PROBLEMS[code]) {
    return `${PROBLEMS[code].title}. ${PROBLEMS[code].advice}`;
  }
  return ERROR_MESSAGES[code] ?? 'The file could not be written.';
}
