import {openTestGraph} from '../support/open_test_graph';

const PICKED_FILE = {uri: 'file:///cache/map.png', name: 'map.png', size: 10};

describe('importFile', () => {
  test('copies the file into the assets directory', async () => {
    const {graph, readFile} = await openTestGraph();
    const path = await graph.assets.importFile(PICKED_FILE);
    expect(readFile(path)).toBe('Copy of file:///cache/map.png');
  });

  test('gives two files of one name and one instant different paths', async () => {
    const {graph} = await openTestGraph();
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(17);
    await graph.assets.importFile(PICKED_FILE);
    const secondPath = await graph.assets.importFile(PICKED_FILE);
    nowSpy.mockRestore();
    expect(secondPath).toBe('assets/map_17_1.png');
  });

  test('removes a partial copy', async () => {
    const {graph, graphFiles} = await openTestGraph();
    graphFiles.intercept(({method, path}) => {
      if (method === 'copyIn') {
        graphFiles.setText(path, 'partial');
        throw new Error('Copy interrupted');
      }
    });
    await expect(graph.assets.importFile(PICKED_FILE)).rejects.toThrow('Copy interrupted');
    expect(graphFiles.getTextByPath()).toEqual({});
  });

  test('keeps a file that appears at the same path during the import', async () => {
    const {graph, graphFiles} = await openTestGraph();
    graphFiles.intercept(({method, path}) => {
      if (method === 'copyIn') {
        graphFiles.setText(path, 'synced');
      }
    });
    await expect(graph.assets.importFile(PICKED_FILE)).rejects.toMatchObject({
      code: 'alreadyExists',
    });
    expect(Object.values(graphFiles.getTextByPath())).toEqual(['synced']);
  });

  test("releases the picker's copy", async () => {
    const {graph, services} = await openTestGraph();
    await graph.assets.importFile(PICKED_FILE);
    expect(services.pickers.discard).toHaveBeenCalledWith(PICKED_FILE);
  });
});

describe('loadAsset', () => {
  test.each([
    ['../assets/a b.png', 'found'],
    ['../assets/a%20b.png', 'found'],
    ['../assets/other.png', 'missing'],
    ['../../Other/a.png', 'outsideGraph'],
  ])('reports %s as %s', async (source, expectedStatus) => {
    const {graph} = await openTestGraph({files: {'assets/a b.png': 'image'}});
    await graph.assets.loadAsset(source, 'pages/a.md');
    expect(graph.assets.getAsset(source, 'pages/a.md').status).toBe(expectedStatus);
  });
});
