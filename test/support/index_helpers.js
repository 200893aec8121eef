import times from 'lodash/times';

/** Returns `count` one-block page files, more than one indexing batch when `count` is over 200. */
export function createPageFiles(count) {
  return Object.fromEntries(times(count, index => [`pages/p${index}.md`, `- note ${index}\n`]));
}

/** Returns the source of each block that a search for `text` finds. */
export async function searchSources(graph, text) {
  const {blocks} = await graph.index.search(text);
  return blocks.map(block => block.source);
}

/** Returns `{wait(), whenReached, open()}`: `wait` holds its caller until `open` is called. */
export function createGate() {
  const gate = {};
  const whenOpen = new Promise(resolve => {
    gate.open = resolve;
  });
  gate.whenReached = new Promise(resolve => {
    gate.wait = () => {
      resolve();
      return whenOpen;
    };
  });
  return gate;
}
