// Prints, as JSON, how the app reads each page file of a graph.
// Usage: npm run --silent dump-graph -- GRAPH_DIRECTORY
require('./register_babel');

const fs = require('node:fs');
const path = require('node:path');

const {createFileRecord, markDuplicateTitles} = require('../src/database/indexing/file_records');
const {getBlockFields} = require('../src/format/block_fields');
const {printDocument} = require('../src/format/document');
const {getBlockReferences} = require('../src/format/references');
const {readConfig} = require('../src/storage/graph_config');
const {scanGraph} = require('../src/storage/graph_scanner');
const {readListedPage} = require('../src/storage/page_reader');
const {createDiskFiles} = require('./server/disk_files');

function describeBlock(block, config) {
  const {marker, priority, scheduled, deadline} = getBlockFields(block);
  const references = getBlockReferences(block, config);
  return {
    depth: block.depth,
    marker,
    priority,
    scheduled: scheduled?.date ?? null,
    deadline: deadline?.date ?? null,
    pageRefs: references.filter(({kind}) => kind !== 'block').map(({target}) => target),
    blockRefs: references.filter(({kind}) => kind === 'block').map(({target}) => target),
  };
}

function describeFile(record, config) {
  if (record.problemCode) {
    return {path: record.path, problem: record.problemCode};
  }
  return {
    path: record.path,
    title: record.identity.title,
    journalDate: record.identity.journalDate,
    printedText: printDocument(record.document),
    blocks: record.document.blocks
      .filter(block => !block.isPreamble)
      .map(block => describeBlock(block, config)),
  };
}

async function dumpGraph(graphDirectory) {
  const files = createDiskFiles(graphDirectory);
  const {config, configProblem} = await readConfig(files);
  const {entryByPath} = await scanGraph(files, config);
  const records = [];
  for (const entry of entryByPath.values()) {
    const page = entry.problem ? entry : await readListedPage(files, entry);
    if (page) {
      records.push(createFileRecord({...entry, ...page}, config));
    }
  }
  const pages = markDuplicateTitles(records).map(record => describeFile(record, config));
  return configProblem
    ? [{path: configProblem.path, problem: configProblem.code}, ...pages]
    : pages;
}

async function main([argument]) {
  // npm runs scripts in the project's root and passes the caller's directory as INIT_CWD.
  const graphDirectory = argument && path.resolve(process.env.INIT_CWD ?? '', argument);
  if (!graphDirectory || !fs.statSync(graphDirectory, {throwIfNoEntry: false})?.isDirectory()) {
    console.error('Usage: npm run --silent dump-graph -- GRAPH_DIRECTORY (an existing directory)');
    process.exitCode = 2;
    return;
  }
  console.log(JSON.stringify(await dumpGraph(graphDirectory)));
}

main(process.argv.slice(2));
