import {Platform} from 'react-native';

const READ_ME_TEXT = `Each folder here is a Larch graph: a set of plain Markdown or Org files.
To open a graph from your computer, copy its folder here, then tap Rescan in Larch.
`;

/** Adds the one file that each platform needs in the directory of graphs, `graphFiles`. */
export async function prepareGraphsDirectory(graphFiles) {
  if (Platform.OS === 'android') {
    // Keeps the images in notes out of the gallery, and so out of its cloud backup.
    if (!(await graphFiles.stat('.nomedia'))) {
      await graphFiles.writeAtomic('.nomedia', '');
    }
  } else if ((await graphFiles.list('')).length === 0) {
    // The Files app does not show an app whose Documents directory is empty.
    await graphFiles.writeAtomic('Read me.txt', READ_ME_TEXT);
  }
}
