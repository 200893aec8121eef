const AWKWARD_NAMES = [
  'a%2Fb.md',
  'C#.md',
  'what?.md',
  'two words.md',
  '陶器.md',
  `${'x'.repeat(252)}.md`,
];

/**
 * Declares the tests that every `GraphFiles` must pass. `createSubject()` resolves with
 * `{files, sourceUri, writeInvalidText(path)}`: an empty root, a file outside it that `copyIn`
 * can read, and a way to store bytes that are not UTF-8.
 */
export function describeGraphFilesContract(name, createSubject) {
  describe(`GraphFiles contract: ${name}`, () => {
    let subject;
    let files;

    async function listNames(path) {
      return (await files.list(path)).map(entry => entry.name).sort();
    }

    function expectErrorCode(operation, code) {
      return expect(operation).rejects.toMatchObject({name: 'FileError', code});
    }

    beforeEach(async () => {
      subject = await createSubject();
      files = subject.files;
      await files.createDirectory('pages');
    });

    test.each([
      ['no text', ''],
      ['a byte order mark', '\uFEFF- a\n'],
      ['mixed line endings', '- a\r\n- b\n- c\r'],
      ['NUL', 'a\0b'],
      ['text outside the BMP', '- 陶器 🏺 e\u0301'],
    ])('read returns what was written: %s', async (description, text) => {
      await files.writeAtomic('pages/a.md', text);
      expect(await files.read('pages/a.md')).toBe(text);
    });

    test.each(AWKWARD_NAMES)('the name %.20s is used as it is', async fileName => {
      await files.writeAtomic(`pages/${fileName}`, 'a');
      expect(await listNames('pages')).toEqual([fileName]);
      expect(await files.read(`pages/${fileName}`)).toBe('a');
    });

    test('read rejects a missing file', () => expectErrorCode(files.read('a.md'), 'notFound'));

    test('read rejects a directory', () => expectErrorCode(files.read('pages'), 'ioFailure'));

    test('read rejects bytes that are not UTF-8', async () => {
      subject.writeInvalidText('pages/a.md');
      await expectErrorCode(files.read('pages/a.md'), 'invalidEncoding');
    });

    test('a shorter write leaves no stale bytes and no temporary file', async () => {
      await files.writeAtomic('pages/a.org', '* a\n* long tail\n');
      await files.writeAtomic('pages/a.org', '* a\n');
      expect(await files.list('pages')).toMatchObject([{name: 'a.org', size: 4}]);
    });

    test('a write does not create a missing parent', async () => {
      await expectErrorCode(files.writeAtomic('deleted/a.md', 'a'), 'notFound');
      expect(await files.stat('deleted')).toBeNull();
    });

    test('list tells directories from files', async () => {
      await files.writeAtomic('.hidden', '');
      const entries = await files.list('');
      expect(Object.fromEntries(entries.map(entry => [entry.name, entry.isDirectory]))).toEqual({
        '.hidden': false,
        pages: true,
      });
    });

    test('list rejects a missing directory', () => expectErrorCode(files.list('a'), 'notFound'));

    test('stat gives the size in bytes, and the same metadata as list', async () => {
      await files.writeAtomic('pages/a.md', 'é');
      const metadata = await files.stat('pages/a.md');
      expect(metadata).toEqual({isDirectory: false, size: 2, mtime: expect.any(Number)});
      expect(await files.list('pages')).toEqual([{name: 'a.md', ...metadata}]);
    });

    test('stat gives null for a missing path', async () => {
      expect(await files.stat('missing/a.md')).toBeNull();
    });

    test('createDirectory creates parents and accepts an existing directory', async () => {
      await files.createDirectory('a/b/c');
      await files.createDirectory('a/b');
      expect(await listNames('a/b')).toEqual(['c']);
    });

    test.each(['Oven.md', 'KILN.md'])('rename moves Kiln.md to %s', async newName => {
      await files.writeAtomic('pages/Kiln.md', 'a');
      await files.rename('pages/Kiln.md', `pages/${newName}`);
      expect(await listNames('pages')).toEqual([newName]);
    });

    test('rename refuses an existing target', async () => {
      await files.writeAtomic('a.md', 'a');
      await files.writeAtomic('b.md', 'b');
      await expectErrorCode(files.rename('a.md', 'b.md'), 'alreadyExists');
      expect(await files.read('b.md')).toBe('b');
    });

    test('rename rejects a missing source', () =>
      expectErrorCode(files.rename('a', 'b'), 'notFound'));

    test('delete removes a directory with its files', async () => {
      await files.writeAtomic('pages/a.md', 'a');
      await files.delete('pages');
      expect(await listNames('')).toEqual([]);
    });

    test('delete rejects a missing path', () => expectErrorCode(files.delete('a.md'), 'notFound'));

    test('copyIn creates the file and nothing else', async () => {
      await files.copyIn(subject.sourceUri, 'pages/50% #1.png');
      expect(await listNames('pages')).toEqual(['50% #1.png']);
    });

    test('copyIn refuses an existing target', async () => {
      await files.writeAtomic('pages/a.png', 'old');
      await expectErrorCode(files.copyIn(subject.sourceUri, 'pages/a.png'), 'alreadyExists');
      expect(await files.read('pages/a.png')).toBe('old');
    });

    test('getUri percent-encodes each segment', () => {
      expect(files.getUri('pages/50% #é.png')).toMatch(/\/pages\/50%25%20%23%C3%A9\.png$/);
    });

    test.each([
      ['list', '..'],
      ['stat', '../outside.md'],
      ['read', '/outside.md'],
      ['writeAtomic', 'pages/../../outside.md', 'a'],
      ['createDirectory', '../outside'],
      ['rename', 'pages', '../outside'],
      ['delete', '../outside.md'],
    ])('%s refuses a path that leaves the root', (method, ...args) =>
      expectErrorCode(files[method](...args), 'invalidPath'),
    );
  });
}
