import {parseConfig, setConfigValue} from '../format/config';
import {catchNotFound, FileError} from './file_error';

const CONFIG_DIRECTORY = 'logseq';
export const CONFIG_PATH = `${CONFIG_DIRECTORY}/config.edn`;

// Reads like an absent file. An empty map would select legacy file names instead.
const MINIMAL_CONFIG_TEXT = '{:file/name-format :triple-lowbar}\n';

function readConfigText(files) {
  return catchNotFound(files.read(CONFIG_PATH), null);
}

/** Returns `{config, configProblem}`. An unreadable file gives the defaults and a problem. */
export async function readConfig(files) {
  try {
    return {config: parseConfig(await readConfigText(files)), configProblem: null};
  } catch {
    return {
      config: parseConfig(null),
      configProblem: {path: CONFIG_PATH, code: 'unreadableConfig'},
    };
  }
}

export async function writeConfigText(files, text) {
  if (!(await files.stat(''))) {
    throw new FileError('notFound', CONFIG_PATH);
  }
  await files.createDirectory(CONFIG_DIRECTORY);
  await files.writeAtomic(CONFIG_PATH, text);
}

/**
 * Replaces the text of one value in the file as it is now. Rejects without writing when the file
 * cannot be read or parsed.
 */
export async function writeConfigValue(files, ednKey, value) {
  const text = (await readConfigText(files)) ?? MINIMAL_CONFIG_TEXT;
  parseConfig(text);
  await writeConfigText(files, setConfigValue(text, ednKey, value));
}
