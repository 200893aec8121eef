import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {setBlockContent} from '../../format/block_edits';
import {getBlockFields} from '../../format/block_fields';
import {parseLayout, skipMetadataLines} from '../../format/block_layout';
import {findTitleEnd} from './planning_lines';

const OPEN_CLOCK = /^\s*CLOCK: \[(\d{4}-\d\d-\d\d)[^\]\d]* (\d\d:\d\d)(:\d\d)?\]\s*$/;
const DRAWER_DELIMITER = /^\s*:(?:LOGBOOK|END):\s*$/i;

// Each bullet is the one that does not start a block in that format.
export const LIST_BULLETS = {markdown: '*', org: '-'};

const getLayout = block => parseLayout(getBlockFields(block).content, block);
const padNumber = number => String(number).padStart(2, '0');

/** Returns the lines inside the block's `:LOGBOOK:` drawer. */
export function getLogbookEntries(block) {
  const {lines, kinds} = getLayout(block);
  return lines.filter((line, index) => kinds[index] === 'logbook' && !DRAWER_DELIMITER.test(line));
}

/** Returns `block` with the lines `entries` at the end of its logbook, which is created if absent. */
export function appendLogbookEntries(block, entries, document) {
  if (entries.length === 0) {
    return block;
  }
  const {lines, kinds} = getLayout(block);
  const endIndex = kinds.lastIndexOf('logbook');
  if (endIndex === -1) {
    const index = skipMetadataLines(kinds, findTitleEnd(kinds));
    lines.splice(index, 0, ':LOGBOOK:', ...entries, ':END:');
  } else {
    const [indent] = /^\s*/.exec(lines[endIndex]);
    lines.splice(endIndex, 0, ...entries.map(entry => indent + entry));
  }
  return setBlockContent(block, lines.join('\n'), document);
}

/** Returns the logbook line that records the completion of a repeating task. */
export function formatCompletionEntry(block, now) {
  const {marker} = getBlockFields(block);
  const time = format(now, 'yyyy-MM-dd EEE HH:mm');
  return `${LIST_BULLETS[block.format]} State "DONE" from "${marker}" [${time}]`;
}

/** Logseq's clocks have seconds and Emacs's do not; the end is written like the start. */
function closeClockLine(line, now) {
  const match = OPEN_CLOCK.exec(line);
  if (!match) {
    return line;
  }
  const [, date, time, startSeconds = ''] = match;
  const totalSeconds = Math.floor((now - parseISO(`${date}T${time}${startSeconds}`)) / 1000);
  const elapsedSeconds = totalSeconds > 0 ? totalSeconds : 0;
  const hours = Math.floor(elapsedSeconds / 3600);
  const minutes = padNumber(Math.floor(elapsedSeconds / 60) % 60);
  const duration = startSeconds
    ? ` ${padNumber(hours)}:${minutes}:${padNumber(elapsedSeconds % 60)}`
    : `${String(hours).padStart(2)}:${minutes}`;
  const end = format(now, startSeconds ? 'yyyy-MM-dd EEE HH:mm:ss' : 'yyyy-MM-dd EEE HH:mm');
  return `${line.trimEnd()}--[${end}] => ${duration}`;
}

/** Returns `block` with each running clock of its logbook stopped at `now`. */
export function closeOpenClocks(block, now, document) {
  const {lines, kinds} = getLayout(block);
  const closedLines = lines.map((line, index) =>
    kinds[index] === 'logbook' ? closeClockLine(line, now) : line,
  );
  return setBlockContent(block, closedLines.join('\n'), document);
}
