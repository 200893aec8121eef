import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import {createRemoteDatabases, createRemoteFiles} from '../../dev/services/backend_client';
import {startPreviewServer} from '../e2e/support/preview_server';
import {describeGraphFilesContract} from '../support/graph_files_contract';

const SOURCE_URI = 'data:image/png;base64,AP8Q';

let server;
let files;

function requestStatus(urlPath, headers) {
  return new Promise((resolve, reject) => {
    http
      .get(server.origin, {path: urlPath, headers}, response =>
        resolve(response.resume().statusCode),
      )
      .on('error', reject);
  });
}

beforeEach(async () => {
  server = await startPreviewServer();
  files = createRemoteFiles(`${server.origin}/api/graphs`);
});

afterEach(() => server.stop());

describeGraphFilesContract("the preview's directory", () => ({
  files,
  sourceUri: SOURCE_URI,
  writeInvalidText: filePath =>
    fs.writeFileSync(path.join(server.documentsDirectory, filePath), Uint8Array.of(0xff)),
}));

test('a copied file is served byte for byte', async () => {
  await files.copyIn(SOURCE_URI, '50% #1.png');
  const response = await fetch(files.getUri('50% #1.png'));
  expect([...new Uint8Array(await response.arrayBuffer())]).toEqual([0x00, 0xff, 0x10]);
});

test.each([
  [{Host: 'notes.example'}, 403],
  [{Origin: 'http://notes.example'}, 403],
  [{}, 200],
])('a request with the headers %j gets status %d', async (headers, expectedStatus) => {
  await files.writeAtomic('a.md', 'a');
  expect(await requestStatus('/api/graphs/content/a.md', headers)).toBe(expectedStatus);
});

describe('a file outside the root', () => {
  beforeEach(() => {
    const outsidePath = path.join(server.documentsDirectory, '../outside.md');
    fs.writeFileSync(outsidePath, 'outside');
    fs.symlinkSync(outsidePath, path.join(server.documentsDirectory, 'link.md'));
  });

  test('is not served through an encoded parent segment', async () => {
    expect(await requestStatus('/api/graphs/content/..%2Foutside.md')).toBe(404);
  });

  test('is not read through a symbolic link', async () => {
    await expect(files.read('link.md')).rejects.toMatchObject({code: 'invalidPath'});
  });

  test('is not listed through a symbolic link', async () => {
    expect(await files.list('')).toEqual([]);
  });
});

describe('a database', () => {
  let databases;
  let database;

  beforeEach(async () => {
    databases = createRemoteDatabases(`${server.origin}/api/databases`);
    database = await databases.open('Notes');
    await database.execute('CREATE TABLE notes (text TEXT NOT NULL)');
  });

  test('keeps its rows when it is reopened', async () => {
    await database.executeBatch([['INSERT INTO notes VALUES (?)', ['a']]]);
    await database.close();
    const reopenedDatabase = await databases.open('Notes');
    expect(await reopenedDatabase.execute('SELECT text FROM notes')).toEqual([{text: 'a'}]);
  });

  test('rolls a failed batch back', async () => {
    const statements = ['a', null].map(text => ['INSERT INTO notes VALUES (?)', [text]]);
    await expect(database.executeBatch(statements)).rejects.toThrow('NOT NULL');
    expect(await database.execute('SELECT text FROM notes')).toEqual([]);
  });

  test('is empty after deletion', async () => {
    await databases.delete('Notes');
    const newDatabase = await databases.open('Notes');
    expect(await newDatabase.execute('SELECT name FROM sqlite_schema')).toEqual([]);
  });
});
