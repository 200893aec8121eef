import fs from 'node:fs';
import path from 'node:path';
import {addDays, format} from 'date-fns';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../sample_graph');
const TEXT_FILE = /\.(md|org|edn)$/;
const DATE_PLACEHOLDER = /@(name|title|date)([+-]\d+)@/g;
const PATTERN_BY_KIND = {name: 'yyyy_MM_dd', title: 'MMM do, yyyy', date: 'yyyy-MM-dd EEE'};

/** Replaces placeholders such as `@date-3@` with that offset in days from `today`. */
function expandDates(text, today) {
  return text.replace(DATE_PLACEHOLDER, (placeholder, kind, dayOffset) =>
    format(addDays(today, Number(dayOffset)), PATTERN_BY_KIND[kind]),
  );
}

/** Writes the sample graph to `graphDirectory`, with its dates relative to the Date `today`. */
export function writeSampleGraph(graphDirectory, today) {
  for (const relativePath of fs.readdirSync(SOURCE_DIRECTORY, {recursive: true})) {
    const sourcePath = path.join(SOURCE_DIRECTORY, relativePath);
    if (fs.statSync(sourcePath).isFile()) {
      const bytes = fs.readFileSync(sourcePath);
      const content = TEXT_FILE.test(relativePath) ? expandDates(bytes.toString(), today) : bytes;
      const targetPath = path.join(graphDirectory, expandDates(relativePath, today));
      fs.mkdirSync(path.dirname(targetPath), {recursive: true});
      fs.writeFileSync(targetPath, content);
    }
  }
}
