import sortBy from 'lodash/sortBy';
import {createConfigText} from '../format/config';
import {writeConfigText} from './graph_config';
import {createScopedFiles} from './scoped_files';

const CONTENT_DIRECTORIES = ['journals', 'pages', 'assets'];
// iOS creates this directory for documents that other apps hand over.
const SYSTEM_DIRECTORY = 'Inbox';
const RESERVED_CHARACTERS = /[/\\:*?"<>|\p{Cc}]/u;
// Keeps the decomposed UTF-8 name under the file systems' limit of 255 bytes.
const MAX_NAME_LENGTH = 60;

function getNameKey(name) {
  return name.normalize('NFC').toLowerCase();
}

/** Returns the sorted names of the graph directories under the root of `graphFiles`. */
export async function listGraphNames(graphFiles) {
  const entries = await graphFiles.list('');
  const names = entries
    .filter(
      ({isDirectory, name}) => isDirectory && !name.startsWith('.') && name !== SYSTEM_DIRECTORY,
    )
    .map(({name}) => name);
  return sortBy(names, getNameKey);
}

/** Returns the user's message for a `name` that cannot name a new graph, or null. */
export function findGraphNameError(name, existingNames) {
  if (name === '') {
    return 'Enter a name for the graph';
  }
  if (RESERVED_CHARACTERS.test(name)) {
    return 'A name cannot contain / \\ : * ? " < > |';
  }
  if (name.startsWith('.') || name.endsWith('.')) {
    return 'A name cannot start or end with a dot';
  }
  if (name.normalize('NFD').length > MAX_NAME_LENGTH) {
    return 'This name is too long for a folder';
  }
  if (getNameKey(name) === getNameKey(SYSTEM_DIRECTORY)) {
    return 'This name is reserved by the system';
  }
  if (existingNames.some(existingName => getNameKey(existingName) === getNameKey(name))) {
    return 'A graph with this name exists';
  }
  return null;
}

/** Creates the directories and the config file of an empty graph. */
export async function createGraphDirectory(graphFiles, name, format) {
  const files = createScopedFiles(graphFiles, name);
  for (const directory of CONTENT_DIRECTORIES) {
    await files.createDirectory(directory);
  }
  await writeConfigText(files, createConfigText(format));
}
