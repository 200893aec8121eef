import fc from 'fast-check';
import {
  createAssetPath,
  formatAssetLink,
  getAssetKind,
  listAssetPaths,
} from '../../src/format/asset_links';

describe('getAssetKind', () => {
  test.each([
    ['a.PNG', 'image'],
    ['a.b.mov', 'video'],
    ['a.m4a', 'audio'],
    ['a.pdf', 'pdf'],
    ['a.zip', 'other'],
    ['pdf', 'other'],
  ])('classifies %s as %s', (path, expectedKind) => {
    expect(getAssetKind(path)).toBe(expectedKind);
  });
});

describe('listAssetPaths', () => {
  test.each(['pages/a.md', 'pages/trips/a.md', 'a.md'])(
    'resolves the assets directory from %s',
    pagePath => {
      expect(listAssetPaths('../assets/map #2.png', pagePath)).toEqual(['assets/map #2.png']);
    },
  );

  test("resolves another relative link from the page's directory", () => {
    expect(listAssetPaths('./images/map.png', 'pages/a.md')).toEqual(['pages/images/map.png']);
  });

  test('lists the name as written before the decoded name', () => {
    expect(listAssetPaths('../assets/a%20b.png', 'pages/a.md')).toEqual([
      'assets/a%20b.png',
      'assets/a b.png',
    ]);
  });

  test('keeps a percent sign that starts no escape', () => {
    expect(listAssetPaths('../assets/50%.png', 'pages/a.md')).toEqual(['assets/50%.png']);
  });

  test.each([
    '../../Other/assets/a.png',
    '../assets/../../a.png',
    '../assets/%2E%2E/%2E%2E/a.png',
    '/home/a.png',
    'file:///home/a.png',
    '..\\..\\a.png',
  ])('refuses %s', source => {
    expect(listAssetPaths(source, 'pages/a.md')).toEqual([]);
  });
});

describe('createAssetPath', () => {
  test('replaces characters that would need escaping', () => {
    expect(createAssetPath('Plan (50%) #2.PDF', 17, 0)).toBe('assets/Plan_50_2_17_0.pdf');
  });

  test('keeps letters of any script', () => {
    expect(createAssetPath('陶器 café.png', 17, 1)).toBe('assets/陶器_café_17_1.png');
  });

  test('gives any name a path that its link resolves to', () => {
    fc.assert(
      fc.property(fc.string({unit: 'binary'}), name => {
        const path = createAssetPath(name, 17, 0);
        expect(listAssetPaths(`../${path}`, 'pages/a.md')).toEqual([path]);
      }),
    );
  });
});

describe('formatAssetLink', () => {
  test.each([
    ['markdown', 'assets/a.png', '![a 1 .png](../assets/a.png)'],
    ['markdown', 'assets/a.pdf', '![a 1 .png](../assets/a.pdf)'],
    ['org', 'assets/a.png', '[[../assets/a.png]]'],
    ['org', 'assets/a.pdf', '[[../assets/a.pdf][a 1 .png]]'],
  ])('writes the %s link to %s', (format, path, expectedLink) => {
    expect(formatAssetLink({path, name: 'a [1].png'}, format)).toBe(expectedLink);
  });
});
